import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { Button, type ButtonProps } from './Button';

interface ButtonRowProps {
  buttons: ButtonProps[];
}

/** Buttons of equal width, side by side. */
export function ButtonRow({ buttons }: ButtonRowProps) {
  return (
    <View style={styles.row}>
      {buttons.map(button => (
        <Button
          key={button.label}
          {...button}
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
