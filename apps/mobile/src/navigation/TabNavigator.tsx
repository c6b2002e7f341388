import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { CrawlsScreen } from '../screens/Crawls/CrawlsScreen';
import { DiscoverScreen } from '../screens/Discover/DiscoverScreen';
import { DrinkLogScreen } from '../screens/DrinkLog/DrinkLogScreen';
import { MyPubsScreen } from '../screens/MyPubs/MyPubsScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Discover" component={DiscoverScreen} />
      <Tab.Screen name="Crawls" component={CrawlsScreen} />
      <Tab.Screen name="Drinks" component={DrinkLogScreen} />
      <Tab.Screen name="MyPubs" component={MyPubsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
