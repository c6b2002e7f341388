import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CrawlParamList } from './crawlRoutes';
import type { DiscoveryParamList } from './discoveryRoutes';
import type { DrinkParamList } from './drinkRoutes';
import type { SettingsParamList } from './settingsRoutes';

export type TabParamList = {
  Discover: undefined;
  Crawls: undefined;
  Drinks: undefined;
  MyPubs: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  LocationExplainer: undefined;
  JoinCrawl: { code: string } | undefined;
} & DiscoveryParamList &
  CrawlParamList &
  DrinkParamList &
  SettingsParamList;

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
