import { useFormContext } from 'react-hook-form';

import type { DrinkTemplate } from '../../../domain/drinks/drink';
import type { DrinkFormValues } from '../../../domain/drinks/drinkForm';

/** Returns a function that fills fields as if the user had typed the values. */
export function usePrefill() {
  const { setValue } = useFormContext<DrinkFormValues>();

  return function prefillFields({
    type,
    name,
    volumeMl,
    abv,
  }: Partial<DrinkTemplate>) {
    const options = { shouldDirty: true, shouldValidate: true };
    if (type !== undefined) {
      setValue('type', type, options);
    }
    if (name !== undefined) {
      setValue('name', name, options);
    }
    if (volumeMl !== undefined) {
      setValue('volumeMl', String(volumeMl), options);
    }
    if (abv !== undefined) {
      setValue('abv', String(abv), options);
    }
  };
}
