import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { UK_TIME_ZONE } from '../../domain/ukTime';
import type { DateTimePickerProps } from '../dateTimePicker';

/** Android has no combined dialog, so `datetime` opens the date dialog and then the time dialog. */
export function AndroidDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  function openDialog(dialogMode: 'date' | 'time', dialogValue: Date) {
    const hasNextDialog = mode === 'datetime' && dialogMode === 'date';
    DateTimePickerAndroid.open({
      mode: dialogMode,
      value: dialogValue,
      minimumDate,
      maximumDate,
      timeZoneName: UK_TIME_ZONE,
      is24Hour: true,
      onValueChange: (_event, date) =>
        hasNextDialog ? openDialog('time', date) : onConfirm(date),
      onDismiss: onCancel,
      onError(error) {
        console.error(error);
        onCancel();
      },
    });
  }

  const openFirstDialog = useEffectEvent(() =>
    openDialog(mode === 'time' ? 'time' : 'date', value),
  );
  useEffect(() => {
    openFirstDialog();
  }, []);

  return null;
}
