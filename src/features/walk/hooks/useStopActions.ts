import { showToast } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatDistance, formatSpokenDistance } from '../../../lib/format';
import { useUnits } from '../../profile';
import { getAmenityStop } from '../controller/amenityStop';
import { useWalkController } from '../controller/walkController';
import { useOfflineState } from '../offline/offlineCache';

/** Returns actions that change the walk's stops and report the outcome. */
export function useStopActions() {
  const { t } = useTranslation('walk');
  const controller = useWalkController();
  const units = useUnits();
  const hasCorridor = useOfflineState().graph !== null;

  async function removeStop(stopId: string): Promise<void> {
    if (!(await controller.removeStop(stopId))) {
      showToast({ message: t('ahead.removeFailed'), isError: true });
    }
  }

  async function goToBench(): Promise<void> {
    const nearest = controller.findNearest('bench');
    const added =
      nearest && (await controller.addStop(getAmenityStop(nearest)));
    if (!added) {
      showToast({
        message: t(hasCorridor ? 'rest.notFound' : 'rest.notDownloaded'),
        isError: true,
      });
      return;
    }
    const { stop, distanceM } = added;
    if (stop.reachedAtMs !== null) {
      controller.speak(t('rest.alreadyThere', { name: stop.name }));
      showToast({ message: t('rest.alreadyThere', { name: stop.name }) });
      return;
    }
    const describeWay = (distance: string) =>
      t('rest.heading', { name: stop.name, distance });
    controller.speak(
      describeWay(formatSpokenDistance(distanceM, units)),
      'high',
    );
    showToast({
      message: describeWay(formatDistance(distanceM, units)),
      onUndo: () => removeStop(stop.id),
    });
  }

  return { goToBench, removeStop };
}
