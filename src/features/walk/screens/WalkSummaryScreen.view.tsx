import FileX from 'lucide-react-native/icons/file-x';
import Heart from 'lucide-react-native/icons/heart';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Banner,
  Button,
  EmptyState,
  ListCard,
  ListRow,
  Screen,
  Skeleton,
  Text,
} from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import {
  formatDay,
  formatTime,
  formatTimeRange,
  type Units,
} from '../../../lib/format';
import { capitalize } from '../../../lib/guide';
import { useIsLargeText } from '../../../theme';
import { WalkCard } from '../components/WalkCard';
import type { WalkRecord } from '../history/walkRecord';
import { styles } from './WalkSummaryScreen.styles';

export interface WalkSummaryViewProps {
  /** Undefined while loading, and null when the walk cannot be read. */
  record: WalkRecord | null | undefined;
  units: Units;
  nowMs: number;
  isFavourite: boolean;
  /** Cards of later features, such as new badges and the strain chart. */
  renderExtras?: (record: WalkRecord) => ReactNode;
  onToggleFavourite: () => void;
  onDelete: () => void;
  onDone: () => void;
}

function WalkDetails({
  record,
  ...props
}: WalkSummaryViewProps & { record: WalkRecord }) {
  const { t } = useTranslation(['walk', 'common']);
  const actionStyle = [styles.action, useIsLargeText() && styles.stackedAction];
  const { startedAtMs, endedAtMs } = record;
  const reachedStops = record.stops
    .flatMap(({ reachedAtMs, ...stop }) =>
      reachedAtMs === null ? [] : { ...stop, reachedAtMs },
    )
    .sort((first, second) => first.reachedAtMs - second.reachedAtMs);
  return (
    <>
      <View style={styles.heading}>
        <Text variant="detail" color="textSecondary">
          {`${formatDay(startedAtMs, props.nowMs)}, ${formatTimeRange(startedAtMs, endedAtMs)}`}
        </Text>
        <Text role="heading" variant="largeTitle">
          {t(`summary.title.${record.state}`)}
        </Text>
        <Text color="textSecondary">{record.name}</Text>
      </View>
      {record.state === 'abandoned' && (
        <Banner message={t('summary.abandoned')} />
      )}
      <WalkCard record={record} units={props.units} />
      {props.renderExtras?.(record)}
      {reachedStops.length > 0 && (
        <ListCard>
          {reachedStops.map(({ id, name, reachedAtMs }) => (
            <ListRow
              key={id}
              icon={MapPin}
              title={capitalize(name)}
              value={formatTime(reachedAtMs)}
            />
          ))}
        </ListCard>
      )}
      <View style={styles.actions}>
        <Button
          variant={props.isFavourite ? 'tinted' : 'secondary'}
          icon={Heart}
          isIconFilled={props.isFavourite}
          label={t(
            props.isFavourite ? 'summary.favourited' : 'summary.favourite',
          )}
          onPress={props.onToggleFavourite}
          style={actionStyle}
        />
        <Button
          variant="dangerOutlined"
          icon={Trash}
          label={t('common:delete')}
          onPress={props.onDelete}
          style={actionStyle}
        />
      </View>
    </>
  );
}

export function WalkSummaryView(props: WalkSummaryViewProps) {
  const { t } = useTranslation(['walk', 'common']);
  const { record } = props;
  return (
    <Screen
      testID="walk-summary-screen"
      footer={<Button label={t('common:done')} onPress={props.onDone} />}
    >
      {record === undefined && (
        <>
          <Skeleton width="45%" height={16} />
          <Skeleton width="65%" height={32} />
          <Skeleton height={380} />
          <Skeleton height={52} />
        </>
      )}
      {record === null && (
        <EmptyState
          icon={FileX}
          tone="warning"
          title={t('summary.unreadableTitle')}
          message={t('summary.unreadableMessage')}
          secondaryAction={{
            label: t('summary.removeUnreadable'),
            onPress: props.onDelete,
          }}
        />
      )}
      {record && <WalkDetails {...props} record={record} />}
    </Screen>
  );
}
