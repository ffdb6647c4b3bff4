import { ModalSheet } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import type { Phase } from '../addStopStore';
import { RequestForm, type RequestFormProps } from '../components/RequestForm';
import { StopResult, type StopResultProps } from '../components/StopResult';

export interface AddStopViewProps
  extends Omit<RequestFormProps, 'phase'>, Omit<StopResultProps, 'phase'> {
  isVisible: boolean;
  phase: Phase;
}

function getTitleKey(phase: Phase) {
  if (phase.type !== 'added') {
    return 'title';
  }
  return phase.chosen.stop.reachedAtMs === null
    ? 'addedTitle'
    : 'alreadyThereTitle';
}

export function AddStopView({ isVisible, phase, ...props }: AddStopViewProps) {
  const { t } = useTranslation('stops');
  return (
    <ModalSheet
      isVisible={isVisible}
      title={t(getTitleKey(phase))}
      onClose={props.onClose}
      testID="add-stop-sheet"
    >
      {phase.type === 'added' ? (
        <StopResult {...props} phase={phase} />
      ) : (
        <RequestForm {...props} phase={phase} />
      )}
    </ModalSheet>
  );
}
