import { faBeerMugEmpty } from '@fortawesome/free-solid-svg-icons/faBeerMugEmpty';
import { faCompass } from '@fortawesome/free-solid-svg-icons/faCompass';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon, type IconDefinition } from '../components/Icon';
import { useToastOffset } from '../components/ToastProvider';
import { Touchable } from '../components/Touchable';
import { ActiveCrawlBar } from '../containers/ActiveCrawlBar';
import { useServices } from '../services/ServicesContext';
import { sizes } from '../theme/metrics';
import type { TabParamList } from './types';

const TABS: {
  name: keyof TabParamList;
  label: string;
  icon: IconDefinition;
}[] = [
  { name: 'Discover', label: 'Discover', icon: faCompass },
  { name: 'Crawls', label: 'Crawls', icon: faRoute },
  { name: 'Drinks', label: 'Drinks', icon: faBeerMugEmpty },
  { name: 'MyPubs', label: 'My Pubs', icon: faHeart },
  { name: 'Settings', label: 'Settings', icon: faGear },
];

/** The height that it reports to screens includes the active crawl's bar. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { BlurView } = useServices();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const [height, setHeight] = useState(0);
  useToastOffset(height);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setHeight(layout.height);
    reportHeight?.(layout.height);
  }

  return (
    <View onLayout={handleLayout} style={styles.container}>
      <ActiveCrawlBar />
      <View style={{ paddingBottom: insets.bottom }}>
        <BlurView style={StyleSheet.absoluteFill} />
        <View role="tablist" style={styles.tabs}>
          {TABS.map(({ name, label, icon }) => {
            const isSelected = state.routeNames[state.index] === name;
            const color = isSelected ? 'primaryText' : 'textMuted';
            return (
              <Touchable
                key={name}
                role="tab"
                accessibilityLabel={label}
                aria-selected={isSelected}
                onPress={() => navigation.navigate(name)}
                style={styles.tab}
              >
                <Icon icon={icon} size={21} color={color} />
                <AppText
                  variant="caption"
                  weight="medium"
                  color={color}
                  allowFontScaling={false}
                  style={styles.label}
                >
                  {label}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'box-none',
  },
  tabs: { height: sizes.tabBar, flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: 3,
  },
  label: { fontSize: 11 },
});
