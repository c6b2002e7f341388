import { useState } from 'react';
import { z } from 'zod';
import { Button } from '../../src/components/Button';
import { Dialog } from '../../src/components/Dialog';
import { TextField } from '../../src/components/TextField';
import { formatUkTime, getUkDate, getUkInstant } from '../../src/domain/ukTime';
import type { DateTimePickerProps } from '../../src/services/dateTimePicker';

const inputSchema = z.object({
  date: z.iso.date(),
  time: z.iso.time({ precision: -1 }),
});

export function StandInDateTimePicker(props: DateTimePickerProps) {
  return (
    <Dialog title={props.title} onClose={props.onCancel}>
      <PickerFields {...props} />
    </Dialog>
  );
}

function PickerFields({ mode, value, onConfirm }: DateTimePickerProps) {
  const [date, setDate] = useState(getUkDate(value));
  const [time, setTime] = useState(formatUkTime(value));

  return (
    <>
      {mode !== 'time' && (
        <TextField label="YYYY-MM-DD" value={date} onChangeText={setDate} />
      )}
      {mode !== 'date' && (
        <TextField label="HH:MM" value={time} onChangeText={setTime} />
      )}
      <Button
        label="Done"
        isDisabled={!inputSchema.safeParse({ date, time }).success}
        onPress={() => onConfirm(getUkInstant(date, time))}
      />
    </>
  );
}
