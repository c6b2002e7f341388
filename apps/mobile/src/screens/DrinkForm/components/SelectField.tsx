import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Field, fieldStyles } from '../../../components/Field';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../theme/ThemeContext';

interface SelectFieldProps {
  label: string;
  value: string | null;
  placeholder?: string;
  suffix?: string;
  error?: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Looks like a text field and opens a picker. */
export function SelectField({
  label,
  value,
  placeholder = 'Choose',
  suffix,
  error,
  onPress,
  style,
}: SelectFieldProps) {
  const { colors } = useTheme();
  const text = value ?? placeholder;

  return (
    <Field label={label} error={error} style={style}>
      <Touchable
        accessibilityLabel={`${label}, ${text}`}
        onPress={() => onPress()}
        style={[
          fieldStyles.box,
          { borderColor: error === undefined ? colors.border : colors.danger },
        ]}
      >
        <AppText
          variant="input"
          color={value === null ? 'textMuted' : 'text'}
          numberOfLines={1}
          style={styles.value}
        >
          {text}
        </AppText>
        {suffix !== undefined && (
          <AppText variant="metadata" color="textMuted">
            {suffix}
          </AppText>
        )}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
