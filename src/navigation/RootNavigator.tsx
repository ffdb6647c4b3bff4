import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  GuardianProfileScreen,
  SensorPairingScreen,
} from '../features/guardian';
import { OnboardingScreen } from '../features/onboarding';
import { useProfile } from '../features/profile';
import { HourPlannerRoute } from './screens/HourPlannerRoute';
import { NavigationRoute } from './screens/NavigationRoute';
import { RoutePreview } from './screens/RoutePreview';
import {
  ShareViewerRoute,
  ShareWalkRoute,
  SignInRoute,
} from './screens/sharingRoutes';
import { WalkSummaryRoute } from './screens/WalkSummaryRoute';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const { hasCompletedOnboarding } = useProfile();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {hasCompletedOnboarding ? (
        <Stack.Screen name="Tabs" component={TabNavigator} />
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      <Stack.Screen name="HourPlanner" component={HourPlannerRoute} />
      <Stack.Screen name="RoutePreview" component={RoutePreview} />
      <Stack.Screen name="SensorPairing" component={SensorPairingScreen} />
      <Stack.Screen name="GuardianProfile" component={GuardianProfileScreen} />
      <Stack.Screen
        name="Navigation"
        component={NavigationRoute}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="WalkSummary" component={WalkSummaryRoute} />
      <Stack.Screen name="SignIn" component={SignInRoute} />
      <Stack.Screen name="ShareWalk" component={ShareWalkRoute} />
      <Stack.Screen name="ShareViewer" component={ShareViewerRoute} />
    </Stack.Navigator>
  );
}
