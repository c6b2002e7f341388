import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import { IconButton } from '../../../components/IconButton';
import { OsmCredit } from '../../../components/OsmCredit';
import { spacing } from '../../../theme/metrics';

const CONTROLS_HEIGHT = 72;

interface MapControlsProps {
  sheetTop: SharedValue<number>;
  /** Above this the sheet slides over the controls instead of pushing them. */
  minSheetTop: number;
  onLocate: () => void;
}

/** Rides on the sheet's top edge. The left corner stays free for Google's logo. */
export function MapControls({
  sheetTop,
  minSheetTop,
  onLocate,
}: MapControlsProps) {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(sheetTop.get(), minSheetTop) }],
  }));

  return (
    <Animated.View style={[styles.controls, positionStyle]}>
      <IconButton
        isFloating
        icon={faLocationArrow}
        color="primary"
        accessibilityLabel="Show pubs near me"
        onPress={onLocate}
      />
      <OsmCredit isOverMap />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    top: -CONTROLS_HEIGHT,
    right: spacing.gutter,
    height: CONTROLS_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
