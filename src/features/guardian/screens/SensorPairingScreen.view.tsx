import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Lock from 'lucide-react-native/icons/lock';
import Search from 'lucide-react-native/icons/search';
import {
  Banner,
  Button,
  EmptyState,
  Header,
  ListCard,
  ListRow,
  Screen,
  SectionHeader,
  Text,
} from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import type { HeartRateDevice } from '../../../platform';
import { useIsLargeText } from '../../../theme';
import { SensorIllustration } from '../components/SensorIllustration';
import type { ConnectionStatus } from '../heartRate/sensorConnection';
import type { ScanStatus } from '../heartRate/useSensorScan';

type PairingStatus = ScanStatus | ConnectionStatus;

const ACTIVE_STATUSES: PairingStatus[] = [
  'idle',
  'scanning',
  'connecting',
  'connected',
];

export interface SensorPairingViewProps {
  /** The connection's status when a device is paired, else the scan's. */
  status: PairingStatus;
  pairedDevice: HeartRateDevice | null;
  foundDevices: HeartRateDevice[];
  bpm: number | null;
  onScan(): void;
  onPair(device: HeartRateDevice): void;
  onForget(): void;
  onOpenSettings(): void;
  onBack(): void;
}

export function SensorPairingView(props: SensorPairingViewProps) {
  const { status, pairedDevice, foundDevices, bpm, onPair, onBack } = props;
  const { t } = useTranslation('guardian');
  const isLargeText = useIsLargeText();
  const reading =
    status === 'connected' && bpm !== null ? `${bpm} ${t('bpm')}` : undefined;
  return (
    <Screen
      header={<Header title={t('pairing.title')} onBack={onBack} />}
      footer={<PairingActions {...props} />}
    >
      {foundDevices.length > 0 ? (
        <>
          <SectionHeader title={t('pairing.found')} />
          <ListCard>
            {foundDevices.map(device => (
              <ListRow
                key={device.id}
                icon={HeartPulse}
                tone="primary"
                title={device.name ?? t('pairing.unnamedDevice')}
                onPress={() => onPair(device)}
              />
            ))}
          </ListCard>
        </>
      ) : (
        <EmptyState
          illustration={
            !isLargeText && (
              <SensorIllustration isActive={ACTIVE_STATUSES.includes(status)} />
            )
          }
          title={t(`pairing.statuses.${status}.title`)}
          message={t(`pairing.statuses.${status}.message`)}
        />
      )}
      {pairedDevice && (
        <ListCard>
          <ListRow
            icon={HeartPulse}
            tone="primary"
            title={pairedDevice.name ?? t('pairing.unnamedDevice')}
            subtitle={isLargeText ? reading : undefined}
            trailing={
              !isLargeText &&
              reading !== undefined && (
                <Text variant="heading" isTabular>
                  {reading}
                </Text>
              )
            }
          />
        </ListCard>
      )}
      <Banner icon={Lock} message={t('pairing.privacy')} />
      {!pairedDevice && (
        <Text variant="detail" color="textSecondary" align="center">
          {t('pairing.watchAppHint')}
        </Text>
      )}
    </Screen>
  );
}

function PairingActions({
  status,
  pairedDevice,
  onScan,
  onForget,
  onOpenSettings,
}: SensorPairingViewProps) {
  const { t } = useTranslation(['guardian', 'common']);
  const needsPermission = status === 'permissionDenied';
  const canScan =
    !pairedDevice && status !== 'unsupported' && status !== 'bluetoothOff';
  return (
    <>
      {needsPermission && (
        <Button label={t('common:openSettings')} onPress={onOpenSettings} />
      )}
      {canScan && (
        <Button
          icon={Search}
          variant={needsPermission ? 'secondary' : 'primary'}
          label={t(
            status === 'idle' || status === 'scanning'
              ? 'pairing.scan'
              : 'pairing.scanAgain',
          )}
          isLoading={status === 'scanning'}
          onPress={onScan}
        />
      )}
      {pairedDevice && (
        <Button
          variant="danger"
          label={t('pairing.forget')}
          onPress={onForget}
        />
      )}
    </>
  );
}
