import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { radii, spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';
import { ClearDataDialog } from './ClearDataDialog';
import { DeleteAccountDialog } from './DeleteAccountDialog';

export function DeleteAccountButton() {
  const { colors } = useTheme();
  const [overlay, setOverlay] = useState<'delete' | 'clear' | null>(null);
  const closeOverlay = () => setOverlay(null);

  return (
    <>
      <Touchable
        accessibilityLabel="Delete my account and data"
        onPress={() => setOverlay('delete')}
        style={[styles.button, { backgroundColor: colors.dangerTint }]}
      >
        <AppText variant="row" color="dangerText" align="center">
          Delete my account and data
        </AppText>
      </Touchable>
      {overlay === 'delete' && (
        <DeleteAccountDialog
          onClearInstead={() => setOverlay('clear')}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'clear' && <ClearDataDialog onClose={closeOverlay} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { padding: spacing.gutter, borderRadius: radii.tile },
});
