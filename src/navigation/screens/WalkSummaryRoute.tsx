import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { NewBadges } from '../../features/achievements';
import { StrainSummary } from '../../features/guardian';
import { WalkSummaryScreen } from '../../features/walk';
import type { RootStackParamList } from '../types';

export function WalkSummaryRoute({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'WalkSummary'>) {
  return (
    <WalkSummaryScreen
      walkId={route.params.walkId}
      renderExtras={record => (
        <>
          <NewBadges walkId={record.id} />
          <StrainSummary walk={record} />
        </>
      )}
      onDone={navigation.goBack}
    />
  );
}
