import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { maxFontScale } from '../theme/typography';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SwipeRowProps {
  /** Names the row in the action's accessibility label. */
  itemName: string;
  isDisabled?: boolean;
  onRemove: () => void;
  children: ReactNode;
}

/** Reveals a Remove button on a left swipe. */
export function SwipeRow({
  itemName,
  isDisabled = false,
  onRemove,
  children,
}: SwipeRowProps) {
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);

  // FlashList recycles this instance, and the next item must not appear swiped.
  useEffect(() => swipeableRef.current?.reset(), [itemName]);

  function handleRemove() {
    swipeableRef.current?.reset();
    onRemove();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={!isDisabled}
      overshootRight={false}
      renderRightActions={() => (
        <Touchable
          accessibilityLabel={`Remove ${itemName}`}
          onPress={handleRemove}
          // Without this, VoiceOver taps the row that covers the button.
          onAccessibilityTap={handleRemove}
          style={[styles.action, { backgroundColor: colors.dangerFill }]}
        >
          <Icon icon={faTrashCan} size={18} color="onFill" />
          <AppText
            variant="caption"
            weight="semiBold"
            color="onFill"
            maxFontSizeMultiplier={maxFontScale.compact}
          >
            Remove
          </AppText>
        </Touchable>
      )}
    >
      <View style={{ backgroundColor: colors.background }}>{children}</View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    width: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
