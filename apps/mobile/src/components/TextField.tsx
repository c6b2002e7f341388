import { useContext, useRef, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Field, fieldStyles } from './Field';
import { FieldFocusContext } from './FormScrollView';

interface TextFieldProps extends Omit<AppTextInputProps, 'style'> {
  label: string;
  error?: string;
  /** A unit or a counter, shown inside the right edge. */
  suffix?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  error,
  suffix,
  style,
  multiline,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const fieldRef = useRef<View>(null);
  const setFocusedField = useContext(FieldFocusContext);
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.border;
  const borderColor = error === undefined ? validBorderColor : colors.danger;

  return (
    <Field ref={fieldRef} label={label} error={error} style={style}>
      <View
        style={[
          fieldStyles.box,
          { borderColor },
          isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
        ]}
      >
        <AppTextInput
          {...inputProps}
          aria-label={label}
          multiline={multiline}
          onFocus={event => {
            setIsFocused(true);
            setFocusedField?.(fieldRef.current);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            setFocusedField?.(null);
            onBlur?.(event);
          }}
          style={multiline && styles.multilineInput}
        />
        {suffix !== undefined && (
          <AppText
            variant="metadata"
            color="textMuted"
            style={multiline && styles.multilineSuffix}
          >
            {suffix}
          </AppText>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multilineInput: {
    minHeight: 80,
    maxHeight: 140,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  multilineSuffix: { alignSelf: 'flex-start', marginTop: spacing.md },
});
