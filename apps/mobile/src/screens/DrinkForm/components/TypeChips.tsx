import { faGlassWater } from '@fortawesome/free-solid-svg-icons/faGlassWater';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { DRINK_TYPES, type DrinkType } from '../../../domain/drinks/drink';
import type { DrinkFormValues } from '../../../domain/drinks/drinkForm';
import { DRINK_TYPE_LABELS } from '../../../domain/drinks/drinkText';
import { DEFAULT_VOLUMES_ML, WATER } from '../../../domain/drinks/measures';
import { spacing } from '../../../theme/metrics';
import { usePrefill } from '../hooks/usePrefill';

export function TypeChips() {
  const { control, setValue } = useFormContext<DrinkFormValues>();
  const [formType, name] = useWatch({ control, name: ['type', 'name'] });
  const prefillFields = usePrefill();
  const isWaterSelected = formType === WATER.type && name === WATER.name;
  const selectedType = isWaterSelected ? null : formType;

  function selectType(type: DrinkType) {
    if (isWaterSelected) {
      setValue('name', '', { shouldDirty: true });
      setValue('abv', '', { shouldDirty: true });
    }
    if (type !== selectedType) {
      prefillFields({ type, volumeMl: DEFAULT_VOLUMES_ML[type] });
    }
  }

  return (
    <View role="radiogroup" aria-label="Type" style={styles.chips}>
      {DRINK_TYPES.map(type => (
        <Chip
          key={type}
          role="radio"
          label={DRINK_TYPE_LABELS[type]}
          isSelected={type === selectedType}
          onPress={() => selectType(type)}
        />
      ))}
      <Chip
        role="radio"
        label={WATER.name}
        icon={faGlassWater}
        isSelected={isWaterSelected}
        onPress={() => prefillFields(WATER)}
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
