import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  createNavigationContainerRef,
  NavigationContainer,
  type NavigationAction,
} from '@react-navigation/native';
import { renderAsync } from '@testing-library/react-native';
import { useEffect, type ReactNode } from 'react';

import { OverlayProvider } from '../src/components/OverlayProvider';
import { AppProviders } from '../src/containers/AppProviders';
import { RootStack } from '../src/navigation/RootStack';
import type { RootStackParamList, TabParamList } from '../src/navigation/types';
import { watchDeviceState } from '../src/store/deviceSlice';
import { useAppDispatch } from '../src/store/hooks';
import type { Phone } from './phone';

type StackRoute = {
  [Name in keyof RootStackParamList]: {
    name: Name;
    params?: RootStackParamList[Name];
  };
}[keyof RootStackParamList];

interface RenderOptions {
  /** The stack's screens, such as `crawlRoutes`. */
  routes?: ReactNode;
  /** The stack screen that is open over the tabs. */
  route?: StackRoute;
  /** The content of the focused tab. Every other tab is blank. */
  content?: ReactNode;
  tab?: keyof TabParamList;
}

const Tab = createBottomTabNavigator<TabParamList>();
const TAB_NAMES = [
  'Discover',
  'Crawls',
  'Drinks',
  'MyPubs',
  'Settings',
] as const;

function DeviceStateWatcher() {
  const dispatch = useAppDispatch();
  useEffect(() => dispatch(watchDeviceState()), [dispatch]);
  return null;
}

/** Renders part of the app with its providers, and starts background sync. */
export async function renderScreen(
  { services, store }: Phone,
  { routes, route, content, tab = 'Discover' }: RenderOptions,
) {
  const navigation = createNavigationContainerRef<RootStackParamList>();
  /** The `{name, params}` of each attempt to open a screen that `routes` lacks. */
  const unhandledRoutes: NavigationAction['payload'][] = [];

  await renderAsync(
    <AppProviders services={services} store={store}>
      <DeviceStateWatcher />
      <NavigationContainer
        ref={navigation}
        initialState={{ routes: [{ name: 'Tabs' }, ...(route ? [route] : [])] }}
        onUnhandledAction={action => unhandledRoutes.push(action.payload)}
      >
        <OverlayProvider>
          <RootStack.Navigator screenOptions={{ headerShown: false }}>
            <RootStack.Screen name="Tabs">
              {() => (
                <Tab.Navigator
                  initialRouteName={tab}
                  screenOptions={{ headerShown: false }}
                  tabBar={() => null}
                >
                  {TAB_NAMES.map(name => (
                    <Tab.Screen key={name} name={name}>
                      {() => (name === tab ? content : null)}
                    </Tab.Screen>
                  ))}
                </Tab.Navigator>
              )}
            </RootStack.Screen>
            {routes}
          </RootStack.Navigator>
        </OverlayProvider>
      </NavigationContainer>
    </AppProviders>,
  );
  return { navigation, unhandledRoutes };
}
