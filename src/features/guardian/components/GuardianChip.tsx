import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useServices } from '../../../services';
import { useUnits } from '../../profile';
import { useActiveWalk } from '../../walk';
import { useGuardian } from '../guardianStore';
import { useHeartRate } from '../heartRate/heartRateStore';
import { openReturnPrompt } from '../returnPrompt';
import { GuardianChipView } from './GuardianChip.view';
import { GuardianDetailsView } from './GuardianDetails.view';

/** The status chip on the Navigation screen, with the detail sheet that it opens. */
export function GuardianChip() {
  const services = useServices();
  const navigation = useNavigation();
  const units = useUnits();
  const walk = useActiveWalk();
  const strain = useGuardian(state => state.strain);
  const connectionStatus = useHeartRate(state => state.connectionStatus);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function closeSheetAndRun(action: () => void) {
    setIsSheetVisible(false);
    action();
  }

  if (!walk || !strain) return null;
  return (
    <>
      <GuardianChipView
        strain={strain}
        onPress={() => setIsSheetVisible(true)}
      />
      <GuardianDetailsView
        isVisible={isSheetVisible}
        strain={strain}
        units={units}
        connectionStatus={connectionStatus}
        isReturning={walk.returnTarget !== null}
        onPairSensor={() =>
          closeSheetAndRun(() => navigation.navigate('SensorPairing'))
        }
        onEditProfile={() =>
          closeSheetAndRun(() => navigation.navigate('GuardianProfile'))
        }
        onShowReturn={() => closeSheetAndRun(() => openReturnPrompt(services))}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
