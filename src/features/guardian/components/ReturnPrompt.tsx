import { useMutation, useQuery } from '@tanstack/react-query';
import { showToast } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import { useProfile } from '../../profile';
import { useActiveWalk, useWalkController } from '../../walk';
import { selectIsPromptOpen, useGuardian } from '../guardianStore';
import {
  acceptReturnPrompt,
  dismissReturnPrompt,
  goToAmenity,
} from '../returnPrompt';
import { ReturnPromptView } from './ReturnPrompt.view';

/** The walker may keep moving while the prompt is open. */
const PREVIEW_INTERVAL_MS = 30_000;

export function ReturnPrompt() {
  const services = useServices();
  const { t } = useTranslation('guardian');
  const controller = useWalkController();
  const walk = useActiveWalk();
  const { units, contact } = useProfile();
  const guardian = useGuardian(state => state);
  const isVisible = selectIsPromptOpen(guardian);
  const { data: preview } = useQuery({
    // The key changes when the prompt closes, so the next prompt never starts with this one's route.
    queryKey: ['returnPreview', walk?.id, isVisible],
    queryFn: controller.previewReturn,
    enabled: isVisible,
    refetchInterval: PREVIEW_INTERVAL_MS,
    staleTime: 0,
    gcTime: 0,
  });
  const routing = useMutation({
    mutationFn: (changeRoute: () => Promise<void>) => changeRoute(),
  });

  function handleCall(phoneNumber: string) {
    services.links.callPhone(phoneNumber).catch(() =>
      showToast({
        message: t('prompt.callFailed', { phoneNumber }),
        isError: true,
      }),
    );
  }

  if (!walk || !guardian.strain) return null;
  return (
    <ReturnPromptView
      isVisible={isVisible}
      strain={guardian.strain}
      units={units}
      persona={walk.persona}
      weighting={walk.planned.weighting}
      isSunDown={walk.isSunDown}
      preview={preview}
      contact={contact}
      isRouting={routing.isPending}
      hasRoutingFailed={guardian.hasRoutingFailed}
      onAccept={target =>
        routing.mutate(() => acceptReturnPrompt(services, target))
      }
      onGoToAmenity={nearest =>
        routing.mutate(() => goToAmenity(services, nearest))
      }
      onCall={handleCall}
      onDismiss={() => dismissReturnPrompt(services)}
    />
  );
}
