import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { sizes, spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';
import { maxFontScale } from '../../../theme/typography';

const FADE_SCROLL_RANGE = [30, 70];

interface FloatingHeaderProps {
  title: string;
  scrollOffset: SharedValue<number>;
}

/** A back button over the map. A title bar fades in behind it before any text scrolls underneath. */
export function FloatingHeader({ title, scrollOffset }: FloatingHeaderProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      FADE_SCROLL_RANGE,
      [0, 1],
      'clamp',
    ),
  }));

  return (
    <View style={styles.header}>
      <Animated.View
        aria-hidden
        style={[
          styles.bar,
          {
            paddingTop: insets.top,
            backgroundColor: colors.background,
            borderBottomColor: colors.divider,
          },
          fadeStyle,
        ]}
      >
        <View style={styles.title}>
          <AppText
            variant="row"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScale.compact}
          >
            {title}
          </AppText>
        </View>
      </Animated.View>
      <IconButton
        isFloating
        icon={faChevronLeft}
        accessibilityLabel="Back"
        onPress={navigation.goBack}
        style={styles.back}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  bar: { borderBottomWidth: StyleSheet.hairlineWidth },
  title: {
    height: sizes.touchTarget + 2 * spacing.sm,
    justifyContent: 'center',
    paddingHorizontal: sizes.touchTarget + spacing.section,
  },
  back: { position: 'absolute', left: spacing.gutter, bottom: spacing.sm },
});
