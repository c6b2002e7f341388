import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { UK_TIME_ZONE } from '../../domain/ukTime';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import type { DateTimePickerProps } from '../dateTimePicker';

export function IosDateTimePicker(props: DateTimePickerProps) {
  return (
    <Sheet title={props.title} onClose={props.onCancel}>
      <PickerWheels {...props} />
    </Sheet>
  );
}

function PickerWheels({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
}: DateTimePickerProps) {
  const { isDark } = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <>
      <DateTimePicker
        mode={mode}
        display="spinner"
        value={selectedValue}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        timeZoneName={UK_TIME_ZONE}
        locale="en-GB"
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, date) => setSelectedValue(date)}
        style={styles.wheels}
      />
      <Button label="Done" onPress={() => onConfirm(selectedValue)} />
    </>
  );
}

const styles = StyleSheet.create({
  wheels: { alignSelf: 'center', marginBottom: spacing.md },
});
