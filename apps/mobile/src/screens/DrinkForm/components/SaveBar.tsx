import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { DrinkFigure } from '../../../components/DrinkFigure';
import { ErrorBanner } from '../../../components/ErrorBanner';
import {
  calculateLiveUnitTenths,
  type DrinkFormValues,
} from '../../../domain/drinks/drinkForm';
import { SAVE_DRINK_ERROR } from '../../../hooks/useDrinkActions';
import { spacing } from '../../../theme/metrics';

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
        <View accessible role="status" aria-live="polite" style={styles.column}>
          {unitTenths === null ? (
            <AppText variant="metadata" color="textMuted">
              Units need a volume and an ABV
            </AppText>
          ) : (
            <DrinkFigure
              tenths={unitTenths}
              metric="units"
              variant="pageTitle"
            />
          )}
        </View>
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
