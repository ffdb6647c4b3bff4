import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { ProgressScreen } from '../features/achievements';
import { HomeScreen } from '../features/home';
import { LibraryScreen } from '../features/library';
import { SettingsScreen } from '../features/settings';
import { PlanTab } from './screens/PlanTab';
import { TabBar } from './TabBar';
import type { TabName, TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

function renderTabBar({ state, navigation }: BottomTabBarProps) {
  return (
    <TabBar
      selectedTab={state.routes[state.index].name as TabName}
      onSelect={tab => navigation.navigate(tab, undefined, { merge: true })}
    />
  );
}

export function TabNavigator() {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Plan" component={PlanTab} />
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="Progress" component={ProgressScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
