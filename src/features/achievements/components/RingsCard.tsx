import { useMemo } from 'react';
import { Card } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { useNow } from '../../../services';
import { useUnits } from '../../profile';
import { useWalkEntries } from '../../walk';
import { getDayActivity } from '../activity';
import { describeActivity } from '../activityText';
import { ActivitySummary } from './ActivitySummary';

/** Today's rings. `onPress` opens the Progress tab. */
export function RingsCard({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('achievements');
  const walks = useWalkEntries();
  const nowMs = useNow();
  const units = useUnits();
  const activity = useMemo(() => getDayActivity(walks, nowMs), [walks, nowMs]);
  return (
    <Card
      aria-label={describeActivity(activity, nowMs, units)}
      accessibilityHint={t('rings.openProgress')}
      onPress={onPress}
    >
      <ActivitySummary activity={activity} units={units} />
    </Card>
  );
}
