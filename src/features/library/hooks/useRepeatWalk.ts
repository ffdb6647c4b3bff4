import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../../services';
import { openRepeat } from '../../routes';
import { readWalkOrReport } from '../walkActions';

/** Returns a function that opens Route Preview with a past walk's route and fresh weather. */
export function useRepeatWalk(): (walkId: string) => Promise<void> {
  const services = useServices();
  const navigation = useNavigation();
  return async walkId => {
    const record = await readWalkOrReport(services, walkId);
    if (record) {
      openRepeat(services, { ...record.planned, name: record.name });
      navigation.navigate('RoutePreview');
    }
  };
}
