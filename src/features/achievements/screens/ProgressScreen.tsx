import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useNow } from '../../../services';
import { useUnits } from '../../profile';
import { useWalkEntries } from '../../walk';
import { getWeekActivity } from '../activity';
import { useAchievements } from '../awardStore';
import { ProgressView } from './ProgressScreen.view';

export function ProgressScreen() {
  const navigation = useNavigation();
  const walks = useWalkEntries();
  const nowMs = useNow();
  const units = useUnits();
  const achievements = useAchievements();
  const week = useMemo(() => getWeekActivity(walks, nowMs), [walks, nowMs]);
  return (
    <ProgressView
      {...achievements}
      week={week}
      nowMs={nowMs}
      units={units}
      onPlanRoute={() => navigation.navigate('Tabs', { screen: 'Plan' })}
    />
  );
}
