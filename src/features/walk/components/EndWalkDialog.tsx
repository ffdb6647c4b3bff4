import { ConfirmDialog } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import {
  formatDistance,
  formatDuration,
  type Units,
} from '../../../lib/format';
import type { ActiveWalk } from '../controller/activeWalk';

interface EndWalkDialogProps {
  walk: ActiveWalk;
  units: Units;
  isRequested: boolean;
  onEnd: () => void;
  onCancel: () => void;
}

/** Shown when the user asks to end the walk, and when they come back to the start early. */
export function EndWalkDialog({
  walk,
  units,
  isRequested,
  onEnd,
  onCancel,
}: EndWalkDialogProps) {
  const { t } = useTranslation('walk');
  const isEarlyReturn = walk.navigation.earlyReturn === 'asking';
  return (
    <ConfirmDialog
      isVisible={isRequested || isEarlyReturn}
      title={t(isEarlyReturn ? 'end.earlyReturnTitle' : 'end.title')}
      message={t('end.message', {
        distance: formatDistance(walk.distanceM, units),
        duration: formatDuration(walk.durationS),
      })}
      confirmLabel={t(isEarlyReturn ? 'end.finish' : 'end.confirm')}
      cancelLabel={t('end.cancel')}
      isDestructive={!isEarlyReturn}
      onConfirm={onEnd}
      onCancel={onCancel}
    />
  );
}
