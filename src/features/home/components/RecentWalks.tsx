import Footprints from 'lucide-react-native/icons/footprints';
import Repeat from 'lucide-react-native/icons/repeat';
import { StyleSheet, View } from 'react-native';
import {
  IconButton,
  ListCard,
  ListRow,
  SectionHeader,
} from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatDay, type Units } from '../../../lib/format';
import { spacing, useIsLargeText, useIsNarrow } from '../../../theme';
import { formatLength } from '../../library';
import { PERSONA_ICONS } from '../../profile';
import type { WalkEntry } from '../../walk';

export interface RecentWalksProps {
  walks: WalkEntry[];
  nowMs: number;
  units: Units;
  onOpenWalk(walkId: string): void;
  onRepeatWalk(walkId: string): void;
  onOpenLibrary(): void;
}

export function RecentWalks({
  walks,
  nowMs,
  units,
  onOpenWalk,
  onRepeatWalk,
  onOpenLibrary,
}: RecentWalksProps) {
  const { t } = useTranslation('home');
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  return (
    <>
      <SectionHeader
        title={t('recent.title')}
        action={
          walks.length > 0
            ? { label: t('recent.seeAll'), onPress: onOpenLibrary }
            : undefined
        }
      />
      <ListCard>
        {walks.length === 0 && (
          <ListRow
            icon={Footprints}
            tone="primary"
            title={t('recent.emptyTitle')}
            subtitle={t('recent.emptyMessage')}
          />
        )}
        {walks.map(walk => (
          <View key={walk.id} style={styles.row}>
            <View style={styles.summary}>
              <ListRow
                icon={
                  isNarrow || isLargeText
                    ? undefined
                    : PERSONA_ICONS[walk.persona]
                }
                title={walk.name}
                subtitle={`${formatDay(walk.startedAtMs, nowMs)} · ${formatLength(walk, units)}`}
                trailing={null}
                onPress={() => onOpenWalk(walk.id)}
              />
            </View>
            <IconButton
              icon={Repeat}
              color="primary"
              label={t('recent.repeat', { name: walk.name })}
              onPress={() => onRepeatWalk(walk.id)}
            />
          </View>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  summary: { flex: 1 },
});
