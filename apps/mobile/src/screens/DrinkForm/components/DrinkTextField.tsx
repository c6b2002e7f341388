import type { ComponentProps } from 'react';
import { Controller, useFormContext } from 'react-hook-form';

import { TextField } from '../../../components/TextField';
import type { DrinkFormValues } from '../../../domain/drinks/drinkForm';

interface DrinkTextFieldProps extends ComponentProps<typeof TextField> {
  name: 'name' | 'volumeMl' | 'abv' | 'notes';
}

/** A text field that is bound to the enclosing drink form. */
export function DrinkTextField({ name, ...fieldProps }: DrinkTextFieldProps) {
  const { control } = useFormContext<DrinkFormValues>();
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...fieldProps}
          ref={field.ref}
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
        />
      )}
    />
  );
}
