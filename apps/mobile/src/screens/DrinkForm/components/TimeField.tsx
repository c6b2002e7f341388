import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import type { DrinkFormValues } from '../../../domain/drinks/drinkForm';
import { formatUkDateTime } from '../../../domain/ukTime';
import { useToday } from '../../../hooks/useToday';
import { useServices } from '../../../services/ServicesContext';
import { SelectField } from './SelectField';

export function TimeField() {
  const { DateTimePicker, clock } = useServices();
  const today = useToday();
  const { control, trigger } = useFormContext<DrinkFormValues>();
  const { field, fieldState } = useController({ control, name: 'loggedAt' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleConfirm(time: Date) {
    setIsPickerOpen(false);
    field.onChange(time.toISOString());
    trigger('loggedAt');
  }

  return (
    <>
      <SelectField
        label="Time"
        value={formatUkDateTime(field.value, today)}
        error={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="datetime"
          title="When did you have it?"
          value={new Date(field.value)}
          maximumDate={clock.getNow()}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
