import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { Chip } from '../../../components/Chip';
import type { DrinkFormValues } from '../../../domain/drinks/drinkForm';
import { suggestTemplates } from '../../../domain/drinks/templates';
import { useListNamedTemplatesQuery } from '../../../store/drinks/drinksApi';
import { usePrefill } from '../hooks/usePrefill';
import { DrinkTextField } from './DrinkTextField';
import { FieldChipRow } from './FieldChipRow';

export function NameField() {
  const { control } = useFormContext<DrinkFormValues>();
  const [name, abv] = useWatch({ control, name: ['name', 'abv'] });
  const { data: templates } = useListNamedTemplatesQuery();
  const prefillFields = usePrefill();
  const matches = useMemo(
    () => suggestTemplates(templates ?? [], name),
    [templates, name],
  );
  const isSuggestionApplied =
    abv !== '' && matches.some(match => match.name === name);

  return (
    <>
      <DrinkTextField
        name="name"
        label="Name"
        placeholder="What are you having? (optional)"
        autoCorrect={false}
        returnKeyType="done"
      />
      {matches.length > 0 && !isSuggestionApplied && (
        <FieldChipRow>
          {matches.map(template => (
            <Chip
              key={template.name}
              label={`${template.name}, ${template.abv}%`}
              icon={faClockRotateLeft}
              onPress={() => prefillFields(template)}
            />
          ))}
        </FieldChipRow>
      )}
    </>
  );
}
