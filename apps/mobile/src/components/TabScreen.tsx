import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { maxFontScale } from '../theme/typography';
import { AppText } from './AppText';

interface TabScreenProps {
  title: string;
  headerAction?: ReactNode;
  children: ReactNode;
}

/** The tab bar overlaps the content: pad lists by `useBottomTabBarHeight()`. */
export function TabScreen({ title, headerAction, children }: TabScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: colors.background, paddingTop: insets.top },
      ]}
    >
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="pageTitle"
          maxFontSizeMultiplier={maxFontScale.compact}
        >
          {title}
        </AppText>
        {headerAction}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gutter,
  },
});
