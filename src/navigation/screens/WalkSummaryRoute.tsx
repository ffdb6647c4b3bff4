import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { NewBadges } from '../../features/achievements';
import { StrainSummary } from '../../features/guardian';
import { UnclosedLinkBanner } from '../../features/sharing';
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
          <UnclosedLinkBanner />
          <NewBadges walkId={record.id} />
          <StrainSummary walk={record} />
        </>
      )}
      onDone={navigation.goBack}
    />
  );
}
