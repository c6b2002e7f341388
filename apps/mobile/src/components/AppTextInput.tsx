import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { sizes } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { maxFontScale, typography } from '../theme/typography';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed input with no frame; it fills the row that contains it. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps) {
  const { colors, isDark } = useTheme();

  return (
    <TextInput
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={maxFontScale.default}
      placeholderTextColor={colors.textMuted}
      {...inputProps}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: it offsets the text of a single-line input on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
  },
});
