import Download from 'lucide-react-native/icons/download';
import Route from 'lucide-react-native/icons/route';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { ActivityIndicator, View } from 'react-native';
import {
  Banner,
  ConfirmDialog,
  ListCard,
  ListRow,
  ModalSheet,
  SectionHeader,
  Text,
} from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import type { Units } from '../../../lib/format';
import { useTheme } from '../../../theme';
import { formatLength, formatWalkStart } from '../../library';
import type { WalkEntry } from '../../walk';
import { getSheetProps, type SheetProps } from './sectionProps';

/** The sheet is not a virtualised list. The Library exports any walk. */
const MAX_LISTED_WALK_COUNT = 20;

export interface DataProps {
  walks: WalkEntry[];
  nowMs: number;
  hasActiveWalk: boolean;
  isExporting: boolean;
  isDeleting: boolean;
  onExport: () => void;
  onExportWalk: (walkId: string) => void;
  onDelete: () => void;
}

export function DataSection(props: DataProps & SheetProps & { units: Units }) {
  const { t } = useTranslation('settings');
  const { colors } = useTheme();
  const {
    walks,
    nowMs,
    units,
    hasActiveWalk,
    isExporting,
    isDeleting,
    openSheet,
    onOpenSheetChange,
    onExport,
    onExportWalk,
    onDelete,
  } = props;
  return (
    <>
      <SectionHeader title={t('data.title')} />
      <Banner tone="success" icon={ShieldCheck} message={t('data.privacy')} />
      <ListCard>
        <ListRow
          icon={Download}
          title={t('data.export')}
          subtitle={t('data.exportHint')}
          trailing={
            isExporting ? (
              <ActivityIndicator color={colors.primary} />
            ) : undefined
          }
          onPress={isExporting ? undefined : onExport}
        />
        <ListRow
          icon={Route}
          title={t('data.exportWalk')}
          subtitle={t(
            walks.length > 0 ? 'data.exportWalkHint' : 'data.noWalks',
          )}
          onPress={
            walks.length > 0 ? () => onOpenSheetChange('exportWalk') : undefined
          }
        />
        <ListRow
          icon={Trash}
          tone={hasActiveWalk ? 'neutral' : 'danger'}
          title={t('data.delete')}
          subtitle={hasActiveWalk ? t('data.deleteBlocked') : undefined}
          onPress={
            hasActiveWalk ? undefined : () => onOpenSheetChange('deleteData')
          }
        />
      </ListCard>
      <ModalSheet
        {...getSheetProps(props, 'exportWalk')}
        title={t('data.exportWalk')}
      >
        <View>
          {walks.slice(0, MAX_LISTED_WALK_COUNT).map(walk => (
            <ListRow
              key={walk.id}
              title={walk.name}
              subtitle={`${formatWalkStart(walk, nowMs)} · ${formatLength(walk, units)}`}
              onPress={() => {
                onOpenSheetChange(null);
                onExportWalk(walk.id);
              }}
            />
          ))}
        </View>
        {walks.length > MAX_LISTED_WALK_COUNT && (
          <Text variant="detail" color="textSecondary">
            {t('data.olderWalks')}
          </Text>
        )}
      </ModalSheet>
      <ConfirmDialog
        isVisible={openSheet === 'deleteData'}
        title={t('data.confirm.title')}
        message={t('data.confirm.message')}
        confirmLabel={t('data.confirm.action')}
        isDestructive
        isLoading={isDeleting}
        onConfirm={onDelete}
        onCancel={() => onOpenSheetChange(null)}
      />
    </>
  );
}
