import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { maxFontScale } from '../theme/typography';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ScreenFooter } from './ScreenFooter';
import { TextButton } from './TextButton';

interface StackScreenProps {
  title: string;
  /** Replaces the back chevron with text, such as "Cancel". */
  backLabel?: string;
  /** Defaults to `navigation.goBack`. */
  onBack?: () => void;
  headerAction?: ReactNode;
  /** Stays visible above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function StackScreen({
  title,
  backLabel,
  onBack,
  headerAction,
  footer,
  children,
}: StackScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const handleBack = onBack ?? navigation.goBack;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.fill,
        { backgroundColor: colors.background, paddingTop: insets.top },
      ]}
    >
      <View style={styles.header}>
        <View style={styles.side}>
          {backLabel === undefined ? (
            <IconButton
              icon={faChevronLeft}
              accessibilityLabel="Back"
              onPress={handleBack}
            />
          ) : (
            <TextButton
              label={backLabel}
              maxFontSizeMultiplier={maxFontScale.compact}
              onPress={handleBack}
              style={styles.backText}
            />
          )}
        </View>
        <AppText
          role="heading"
          variant="row"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale.compact}
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={[styles.side, styles.trailingSide]}>{headerAction}</View>
      </View>
      <View style={[styles.fill, !footer && { paddingBottom: insets.bottom }]}>
        {children}
      </View>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  side: { flex: 1, flexDirection: 'row' },
  trailingSide: { justifyContent: 'flex-end' },
  backText: { paddingHorizontal: spacing.md },
  title: { maxWidth: '68%', fontSize: 17 },
});
