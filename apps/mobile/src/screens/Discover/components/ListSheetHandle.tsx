import { useBottomSheet } from '@gorhom/bottom-sheet';

import { SheetHandle } from '../../../components/SheetHandle';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../theme/metrics';
import { SHEET_INDEX } from '../hooks/useListSheet';

/** A press does what a drag does, for users who cannot drag. */
export function ListSheetHandle() {
  const { animatedIndex, snapToIndex } = useBottomSheet();

  function toggleHeight() {
    const isFull = Math.round(animatedIndex.get()) === SHEET_INDEX.full;
    snapToIndex(isFull ? SHEET_INDEX.half : SHEET_INDEX.full);
  }

  return (
    <Touchable
      accessibilityLabel="Raise or lower the list"
      hitSlop={spacing.md}
      onPress={toggleHeight}
    >
      <SheetHandle />
    </Touchable>
  );
}
