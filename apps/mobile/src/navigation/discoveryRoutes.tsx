import { PubDetailScreen } from '../screens/PubDetail/PubDetailScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
import { RootStack } from './RootStack';

export type DiscoveryParamList = {
  Search: undefined;
  PubDetail: { pubId: string };
};

export const discoveryRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="Search" component={SearchScreen} />
    <RootStack.Screen name="PubDetail" component={PubDetailScreen} />
  </RootStack.Group>
);
