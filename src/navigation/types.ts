import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParamList = {
  Home: undefined;
  Plan: undefined;
  Library: { section: 'routes' | 'walks' } | undefined;
  Progress: undefined;
  Settings: undefined;
};

export type TabName = keyof TabParamList;

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  RoutePreview: undefined;
  HourPlanner: { isFromBuilder: boolean } | undefined;
  Navigation: undefined;
  WalkSummary: { walkId: string };
  SensorPairing: undefined;
  GuardianProfile: undefined;
  SignIn: { token?: string } | undefined;
  ShareWalk: { plannedPolyline?: string };
  ShareViewer: { shareId: string };
};

declare global {
  namespace ReactNavigation {
    /** Types `useNavigation()` in every screen. */
    interface RootParamList extends RootStackParamList {}
  }
}
