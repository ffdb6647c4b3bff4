import { Stat } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { useHeartRate } from '../heartRate/heartRateStore';

/** The live heart rate. A paired sensor without a reading shows a dash. */
export function HeartRateStat() {
  const { t } = useTranslation('guardian');
  const bpm = useHeartRate(state => state.bpm);
  const isPaired = useHeartRate(state => state.device !== null);
  if (bpm === null && !isPaired) return null;
  return (
    <Stat
      testID="heart-rate"
      value={String(bpm ?? '–')}
      unit={t('bpm')}
      label={t('heartRate')}
    />
  );
}
