import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { useTextSize } from '../theme/useTextSize';
import { Button, type ButtonProps } from './Button';

interface ButtonRowProps {
  buttons: ButtonProps[];
}

/** Buttons of equal width, side by side. Icons are omitted with large text, so that the labels fit. */
export function ButtonRow({ buttons }: ButtonRowProps) {
  const { isLargeText } = useTextSize();

  return (
    <View style={styles.row}>
      {buttons.map(button => (
        <Button
          key={button.label}
          {...button}
          icon={isLargeText ? undefined : button.icon}
          style={[styles.button, button.style]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
