import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { CodeBoxes } from './CodeBoxes';

interface CodeInputProps extends Omit<
  AppTextInputProps,
  'style' | 'onFocus' | 'onBlur'
> {
  accessibilityLabel: string;
  value: string;
  length: number;
  hasError?: boolean;
}

/**
 * One invisible input over the boxes, so that paste and autofill work. It has
 * no maxLength: the caller normalises pasted text, which may be longer.
 */
export function CodeInput({
  accessibilityLabel,
  value,
  length,
  hasError,
  ...inputProps
}: CodeInputProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.container}>
      <CodeBoxes
        code={value}
        length={length}
        hasError={hasError}
        activeIndex={isFocused ? Math.min(value.length, length - 1) : undefined}
      />
      <AppTextInput
        {...inputProps}
        aria-label={accessibilityLabel}
        value={value}
        autoCorrect={false}
        spellCheck={false}
        caretHidden
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          StyleSheet.absoluteFill,
          styles.input,
          { color: colors.transparent },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02 },
});
