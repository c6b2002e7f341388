import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { OverlayProvider } from '../components/OverlayProvider';
import { useSettings } from '../hooks/useSettings';
import { JoinCrawlScreen } from '../screens/JoinCrawl/JoinCrawlScreen';
import { LocationExplainerScreen } from '../screens/LocationExplainer/LocationExplainerScreen';
import { useTheme } from '../theme/ThemeContext';
import { crawlRoutes } from './crawlRoutes';
import { discoveryRoutes } from './discoveryRoutes';
import { drinkRoutes } from './drinkRoutes';
import { RootStack } from './RootStack';
import { settingsRoutes } from './settingsRoutes';
import { TabNavigator } from './TabNavigator';
import type { IncomingShareCode } from './useIncomingShareCode';

interface RootNavigatorProps {
  incomingShareCode: IncomingShareCode;
}

export function RootNavigator({
  incomingShareCode: { code, clearCode },
}: RootNavigatorProps) {
  const { colors, isDark } = useTheme();
  const { locationExplained } = useSettings().settings;
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);

  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.background },
    };
  }, [colors, isDark]);

  useEffect(() => {
    if (code !== null && isReady && locationExplained) {
      navigationRef.navigate('JoinCrawl', { code });
      clearCode();
    }
  }, [code, clearCode, isReady, locationExplained, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
    >
      <OverlayProvider>
        <RootStack.Navigator screenOptions={{ headerShown: false }}>
          {locationExplained ? (
            <>
              <RootStack.Screen name="Tabs" component={TabNavigator} />
              {discoveryRoutes}
              {crawlRoutes}
              <RootStack.Screen
                name="JoinCrawl"
                component={JoinCrawlScreen}
                getId={({ params }) => params?.code}
              />
              {drinkRoutes}
              {settingsRoutes}
            </>
          ) : (
            <RootStack.Screen
              name="LocationExplainer"
              component={LocationExplainerScreen}
            />
          )}
        </RootStack.Navigator>
      </OverlayProvider>
    </NavigationContainer>
  );
}
