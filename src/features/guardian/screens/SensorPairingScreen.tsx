import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { showToast } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import type { HeartRateDevice } from '../../../platform';
import { useServices } from '../../../services';
import {
  acquireHeartRateSensor,
  forgetSensor,
  pairSensor,
  useHeartRate,
} from '../heartRate/heartRateStore';
import { useSensorScan } from '../heartRate/useSensorScan';
import { SensorPairingView } from './SensorPairingScreen.view';

export function SensorPairingScreen() {
  const services = useServices();
  const navigation = useNavigation();
  const { t } = useTranslation('guardian');
  const { device, connectionStatus, bpm } = useHeartRate(state => state);
  const scan = useSensorScan();
  useEffect(() => acquireHeartRateSensor(services), [services]);

  function handlePair(foundDevice: HeartRateDevice) {
    scan.resetScan();
    pairSensor(services, foundDevice);
  }

  function handleForget() {
    if (!device) return;
    forgetSensor(services);
    showToast({
      message: t('pairing.forgotten', {
        name: device.name ?? t('pairing.unnamedDevice'),
      }),
      onUndo: () => pairSensor(services, device),
    });
  }

  return (
    <SensorPairingView
      status={device ? (connectionStatus ?? 'connecting') : scan.status}
      pairedDevice={device}
      foundDevices={device ? [] : scan.devices}
      bpm={bpm}
      onScan={scan.startScan}
      onPair={handlePair}
      onForget={handleForget}
      onOpenSettings={() => services.links.openSettings()}
      onBack={navigation.goBack}
    />
  );
}
