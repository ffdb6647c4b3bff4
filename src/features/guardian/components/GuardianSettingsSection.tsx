import { useNavigation } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { ListCard, ListRow, SectionHeader } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { useProfile } from '../../profile';
import { useHeartRate } from '../heartRate/heartRateStore';

export function GuardianSettingsSection() {
  const navigation = useNavigation();
  const { t } = useTranslation('guardian');
  const device = useHeartRate(state => state.device);
  const { birthYear, maxHeartRateBpm, contact } = useProfile();
  const profileSummary = [
    birthYear && t('settings.born', { year: birthYear }),
    maxHeartRateBpm && t('settings.maximum', { bpm: maxHeartRateBpm }),
    contact && (contact.name || contact.phoneNumber),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <>
      <SectionHeader title={t('name')} />
      <ListCard>
        <ListRow
          icon={HeartPulse}
          title={t('settings.sensor')}
          subtitle={
            device
              ? (device.name ?? t('pairing.unnamedDevice'))
              : t('settings.sensorUnpaired')
          }
          onPress={() => navigation.navigate('SensorPairing')}
        />
        <ListRow
          icon={ShieldCheck}
          title={t('settings.profile')}
          subtitle={profileSummary || t('settings.profileEmpty')}
          onPress={() => navigation.navigate('GuardianProfile')}
        />
      </ListCard>
    </>
  );
}
