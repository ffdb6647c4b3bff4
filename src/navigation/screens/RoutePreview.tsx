import { useNavigation } from '@react-navigation/native';
import { StrainWarning } from '../../features/guardian';
import { PetAdvisories } from '../../features/pets';
import { BetterHourButton } from '../../features/planner';
import { RoutePreviewScreen } from '../../features/routes';
import { ShareButton } from '../../features/sharing';
import { StartWalkButton } from '../../features/walk';

export function RoutePreview() {
  const navigation = useNavigation();
  return (
    <RoutePreviewScreen
      onBack={navigation.goBack}
      renderStart={planned => <StartWalkButton planned={planned} />}
      renderShare={planned => <ShareButton polyline={planned.route.polyline} />}
      renderAdvisories={(planned, changeDeparture) => (
        <>
          <StrainWarning planned={planned}>
            <BetterHourButton planned={planned} onChoose={changeDeparture} />
          </StrainWarning>
          <PetAdvisories planned={planned}>
            <BetterHourButton planned={planned} onChoose={changeDeparture} />
          </PetAdvisories>
        </>
      )}
    />
  );
}
