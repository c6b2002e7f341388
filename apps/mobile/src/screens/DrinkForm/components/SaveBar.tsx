import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ErrorBanner } from '../../../components/ErrorBanner';
import {
  calculateLiveUnitTenths,
  type DrinkFormValues,
} from '../../../domain/drinks/drinkForm';
import { formatUnitTenths } from '../../../domain/drinks/units';
import { SAVE_DRINK_ERROR } from '../../../hooks/useDrinkActions';
import { spacing } from '../../../theme/metrics';
import { maxFontScale } from '../../../theme/typography';

interface SaveBarProps {
  isSaving: boolean;
  hasFailed: boolean;
  onSave: () => void;
}

export function SaveBar({ isSaving, hasFailed, onSave }: SaveBarProps) {
  const { control } = useFormContext<DrinkFormValues>();
  const [volumeText, abvText] = useWatch({
    control,
    name: ['volumeMl', 'abv'],
  });
  const unitTenths = calculateLiveUnitTenths(volumeText, abvText);

  return (
    <>
      {hasFailed && <ErrorBanner message={SAVE_DRINK_ERROR} />}
      <View style={styles.row}>
        <AppText
          role="status"
          aria-live="polite"
          variant="pageTitle"
          color={unitTenths === null ? 'textMuted' : 'text'}
          isTabular
          maxFontSizeMultiplier={maxFontScale.compact}
          style={styles.column}
        >
          {unitTenths === null ? '–' : formatUnitTenths(unitTenths)}
          <AppText variant="input" color="textMuted">
            {' units'}
          </AppText>
        </AppText>
        <Button
          label="Save drink"
          isBusy={isSaving}
          onPress={onSave}
          style={styles.column}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { flex: 1 },
});
