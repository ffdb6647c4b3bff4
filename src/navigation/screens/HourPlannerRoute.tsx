import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { HourPlannerScreen } from '../../features/planner';
import type { RootStackParamList } from '../types';

export function HourPlannerRoute({
  route,
}: NativeStackScreenProps<RootStackParamList, 'HourPlanner'>) {
  return <HourPlannerScreen isFromBuilder={route.params?.isFromBuilder} />;
}
