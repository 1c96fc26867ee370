import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useOpenedFiles } from '../../src/features/transfer/useOpenedFiles';
import { useUpkeep } from '../../src/features/launch/useUpkeep';
import { useAlertResponses } from '../../src/features/reminders/useAlertResponses';
import type { TabRoutes } from '../../src/store/routes';
import { CategoriesScreen } from '../screens/CategoriesScreen';
import { DeadlinesScreen } from '../screens/DeadlinesScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TabPill } from './TabPill';

const Tab = createBottomTabNavigator<TabRoutes>();

const tabBar = (props: BottomTabBarProps) => <TabPill {...props} />;

export function Tabs() {
  // The tabs lie under every other screen, so what listens here listens for as long as the app runs.
  useUpkeep();
  useAlertResponses();
  useOpenedFiles();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={tabBar}>
      <Tab.Screen name="Deadlines" component={DeadlinesScreen} />
      <Tab.Screen name="Categories" component={CategoriesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
