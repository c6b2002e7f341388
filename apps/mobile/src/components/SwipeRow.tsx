import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { maxFontScale } from '../theme/typography';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SwipeRowProps {
  /** Names the row in the action's accessibility label. */
  itemName: string;
  onRemove: () => void;
  isEnabled?: boolean;
  children: ReactNode;
}

/** Reveals a Remove button on a left swipe. */
export function SwipeRow({
  itemName,
  onRemove,
  isEnabled = true,
  children,
}: SwipeRowProps) {
  const { colors } = useTheme();

  if (!isEnabled) {
    return children;
  }
  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Touchable
          accessibilityLabel={`Remove ${itemName}`}
          onPress={() => {
            // FlashList recycles this instance for another item.
            swipeable.reset();
            onRemove();
          }}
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
