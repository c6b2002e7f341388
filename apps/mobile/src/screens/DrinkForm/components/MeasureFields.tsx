import { faDropletSlash } from '@fortawesome/free-solid-svg-icons/faDropletSlash';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import type { DrinkFormValues } from '../../../domain/drinks/drinkForm';
import { formatMeasure } from '../../../domain/drinks/drinkText';
import { COMMON_VOLUMES_ML } from '../../../domain/drinks/measures';
import { spacing } from '../../../theme/metrics';
import { usePrefill } from '../hooks/usePrefill';
import { DrinkTextField } from './DrinkTextField';
import { FieldChipRow } from './FieldChipRow';

export function MeasureFields() {
  const { control, setValue } = useFormContext<DrinkFormValues>();
  const [type, volumeText, abvText] = useWatch({
    control,
    name: ['type', 'volumeMl', 'abv'],
  });
  const prefillFields = usePrefill();
  const isAlcoholFree = abvText === '0';

  function toggleAlcoholFree() {
    if (isAlcoholFree) {
      setValue('abv', '', { shouldDirty: true });
    } else {
      prefillFields({ abv: 0 });
    }
  }

  return (
    <>
      <View style={styles.row}>
        <DrinkTextField
          name="volumeMl"
          label="Volume"
          suffix="ml"
          inputMode="numeric"
          selectTextOnFocus
          style={styles.field}
        />
        <DrinkTextField
          name="abv"
          label="ABV"
          suffix="%"
          inputMode="decimal"
          selectTextOnFocus
          style={styles.field}
        />
      </View>
      <FieldChipRow>
        <Chip
          role="checkbox"
          label="Alcohol-free"
          icon={faDropletSlash}
          isSelected={isAlcoholFree}
          onPress={toggleAlcoholFree}
        />
        {COMMON_VOLUMES_ML[type].map(volumeMl => (
          <Chip
            key={volumeMl}
            role="radio"
            label={formatMeasure(volumeMl)}
            accessibilityLabel={`${formatMeasure(volumeMl)} measure`}
            isSelected={String(volumeMl) === volumeText}
            onPress={() => prefillFields({ volumeMl })}
          />
        ))}
      </FieldChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
});
