import { useNavigation } from '@react-navigation/native';
import { StrainWarning } from '../../features/guardian';
import { PetAdvisories } from '../../features/pets';
import { RoutePreviewScreen } from '../../features/routes';
import { StartWalkButton } from '../../features/walk';

export function RoutePreview() {
  const navigation = useNavigation();
  return (
    <RoutePreviewScreen
      onBack={navigation.goBack}
      renderStart={planned => <StartWalkButton planned={planned} />}
      renderAdvisories={planned => (
        <>
          <StrainWarning planned={planned} />
          <PetAdvisories
            planned={planned}
            onChooseTime={() => navigation.navigate('HourPlanner')}
          />
        </>
      )}
    />
  );
}
