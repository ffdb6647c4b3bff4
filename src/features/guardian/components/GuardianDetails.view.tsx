import CloudOff from 'lucide-react-native/icons/cloud-off';
import HeartOff from 'lucide-react-native/icons/heart-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { Banner, Button, Disclaimer, ModalSheet } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import type { Units } from '../../../lib/format';
import type { ConnectionStatus } from '../heartRate/sensorConnection';
import { HIGH_STRAIN, type Strain } from '../strain/strain';
import { describeStrainParts } from '../strainParts';
import { StrainHeading } from './StrainHeading';
import { StrainPartRow } from './StrainPartRow';

export interface GuardianDetailsViewProps {
  isVisible: boolean;
  strain: Strain;
  units: Units;
  /** Null when no sensor is paired. */
  connectionStatus: ConnectionStatus | null;
  isReturning: boolean;
  onPairSensor(): void;
  onEditProfile(): void;
  onShowReturn(): void;
  onClose(): void;
}

export function GuardianDetailsView(props: GuardianDetailsViewProps) {
  const { isVisible, strain, units, isReturning, onShowReturn, onClose } =
    props;
  const { t } = useTranslation('guardian');
  const summary = isReturning
    ? t('details.returningSummary')
    : t('details.summary', { threshold: HIGH_STRAIN });
  return (
    <ModalSheet
      isVisible={isVisible}
      title={t('name')}
      onClose={onClose}
      testID="guardian-details"
    >
      <StrainHeading
        strain={strain}
        title={t(`details.headlines.${strain.level}`)}
        subtitle={
          strain.level === 'unavailable'
            ? t('details.unavailableSummary')
            : summary
        }
      />
      {describeStrainParts(strain, units).map(part => (
        <StrainPartRow key={part.name} part={part} isRuleShown />
      ))}
      {strain.feelsC === null && (
        <Banner
          tone="neutral"
          icon={CloudOff}
          message={t('details.noForecast')}
        />
      )}
      <MissingEffortBanner {...props} />
      {!isReturning && (
        <Button
          variant="tinted"
          icon={Undo2}
          label={t('details.headBack')}
          onPress={onShowReturn}
        />
      )}
      <Disclaimer align="center" />
    </ModalSheet>
  );
}

function MissingEffortBanner({
  strain,
  connectionStatus,
  onPairSensor,
  onEditProfile,
}: GuardianDetailsViewProps) {
  const { t } = useTranslation('guardian');
  if (strain.effort.status === 'noMaxHeartRate') {
    const action = { label: t('details.addBirthYear'), onPress: onEditProfile };
    return (
      <Banner
        tone="neutral"
        icon={HeartOff}
        message={t('details.noMaxHeartRate')}
        action={action}
      />
    );
  }
  if (
    strain.effort.status !== 'noHeartRate' ||
    connectionStatus === 'connected'
  )
    return null;
  if (connectionStatus === null) {
    const action = { label: t('details.pairSensor'), onPress: onPairSensor };
    return (
      <Banner
        tone="neutral"
        icon={HeartOff}
        message={t('details.noSensor')}
        action={action}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon={HeartOff}
      title={t(`pairing.statuses.${connectionStatus}.title`)}
      message={t(`pairing.statuses.${connectionStatus}.message`)}
    />
  );
}
