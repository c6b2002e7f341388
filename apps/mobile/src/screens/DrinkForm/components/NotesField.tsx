import { useFormContext, useWatch } from 'react-hook-form';

import { MAX_NOTES_LENGTH } from '../../../domain/drinks/drink';
import type { DrinkFormValues } from '../../../domain/drinks/drinkForm';
import { countCodePoints } from '../../../domain/strings';
import { DrinkTextField } from './DrinkTextField';

export function NotesField() {
  const { control } = useFormContext<DrinkFormValues>();
  const notes = useWatch({ control, name: 'notes' });
  // No maxLength: it counts UTF-16 units and would cut pasted text silently.
  return (
    <DrinkTextField
      name="notes"
      label="Tasting notes"
      suffix={`${countCodePoints(notes)}/${MAX_NOTES_LENGTH}`}
      multiline
    />
  );
}
