import Navigation from 'lucide-react-native/icons/navigation';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, ConfirmDialog } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import type { PlannedRoute } from '../../routes';
import {
  useWalkController,
  type StartResult,
} from '../controller/walkController';
import { getActiveWalk } from '../controller/walkStore';
import { getOfflineCache } from '../offline/offlineCache';

// Flicking through the candidates downloads nothing.
const DOWNLOAD_DELAY_MS = 1_000;

interface LocationNeededDialogProps {
  result: StartResult | null;
  onAllow: () => void;
  onOpenSettings: () => void;
  onCancel: () => void;
}

export function LocationNeededDialog({
  result,
  onAllow,
  onOpenSettings,
  onCancel,
}: LocationNeededDialogProps) {
  const { t } = useTranslation(['walk', 'common']);
  const isBlocked = result === 'permission_blocked';
  return (
    <ConfirmDialog
      isVisible={isBlocked || result === 'permission_denied'}
      title={t('start.needsLocationTitle')}
      message={t('start.needsLocationMessage')}
      confirmLabel={
        isBlocked ? t('common:openSettings') : t('start.allowLocation')
      }
      cancelLabel={t('start.notNow')}
      onConfirm={isBlocked ? onOpenSettings : onAllow}
      onCancel={onCancel}
    />
  );
}

/** Route Preview's Start button. While it is shown, the route is being saved for offline use. */
export function StartWalkButton({ planned }: { planned: PlannedRoute }) {
  const { t } = useTranslation('walk');
  const services = useServices();
  const controller = useWalkController();
  const [result, setResult] = useState<StartResult | null>(null);

  useEffect(
    () =>
      services.clock.setTimeout(() => {
        if (getActiveWalk(services) === null) {
          getOfflineCache(services).prepare(planned, services.clock.now());
        }
      }, DOWNLOAD_DELAY_MS),
    [planned, services],
  );

  async function startWalk() {
    setResult(null);
    setResult(await controller.start(planned));
  }

  function openSettings() {
    setResult(null);
    services.links.openSettings();
  }

  return (
    <>
      <Button
        icon={Navigation}
        label={t('start.label')}
        onPress={startWalk}
        style={styles.button}
      />
      <LocationNeededDialog
        result={result}
        onAllow={startWalk}
        onOpenSettings={openSettings}
        onCancel={() => setResult(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
