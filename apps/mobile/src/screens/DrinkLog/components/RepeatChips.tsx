import { faGlassWater } from '@fortawesome/free-solid-svg-icons/faGlassWater';
import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { formatTemplateLabel, isWater } from '../../../domain/drinks/drinkText';
import { WATER } from '../../../domain/drinks/measures';
import { useDrinkActions } from '../../../hooks/useDrinkActions';
import { usePositionRefresh } from '../../../hooks/usePosition';
import { useListRepeatTemplatesQuery } from '../../../store/drinks/drinksApi';

export function RepeatChips() {
  const { data: templates = [WATER] } = useListRepeatTemplatesQuery();
  const { repeatDrink } = useDrinkActions();
  // A repeat is saved at once, so the fix that finds its pub must already be there.
  usePositionRefresh();

  return (
    <ChipRow>
      {templates.map(template => {
        const label = formatTemplateLabel(template);
        return (
          <View key={label} style={styles.chip}>
            <Chip
              label={label}
              accessibilityLabel={`Log ${label}`}
              icon={isWater(template) ? faGlassWater : faRotateRight}

              onPress={() => repeatDrink(template)}
            />
          </View>
        );
      })}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: 200 },
});
