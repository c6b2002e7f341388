import { faDropletSlash } from '@fortawesome/free-solid-svg-icons/faDropletSlash';
import { faGlassWater } from '@fortawesome/free-solid-svg-icons/faGlassWater';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { DRINK_TYPES } from '../../../domain/drinks/drink';
import type { DrinkFormValues } from '../../../domain/drinks/drinkForm';
import { DRINK_TYPE_LABELS } from '../../../domain/drinks/drinkLabels';
import { DEFAULT_VOLUMES_ML, WATER } from '../../../domain/drinks/measures';
import { spacing } from '../../../theme/metrics';
import { usePrefill } from '../hooks/usePrefill';

export function TypeChips() {
  const { control, getValues } = useFormContext<DrinkFormValues>();
  const selectedType = useWatch({ control, name: 'type' });
  const prefillFields = usePrefill();

  return (
    <View style={styles.chips}>
      {DRINK_TYPES.map(type => (
        <Chip
          key={type}
          role="radio"
          label={DRINK_TYPE_LABELS[type]}
          isSelected={type === selectedType}
          onPress={() =>
            prefillFields({ type, volumeMl: DEFAULT_VOLUMES_ML[type] })
          }
        />
      ))}
      <Chip
        label="Water"
        icon={faGlassWater}
        onPress={() => prefillFields(WATER)}
      />
      <Chip
        label="Alcohol-free"
        icon={faDropletSlash}
        onPress={() =>
          prefillFields({ abv: 0, name: getValues('name') || 'Alcohol-free' })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginBottom: -spacing.xs,
  },
});
