import type { AccessibilityProps } from 'react-native';

/** Props that offer screen readers the equivalent of a drag, swipe or long press. */
export function createAccessibilityActions(
  handlersByLabel: Record<string, () => void>,
): Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  return {
    accessibilityActions: Object.keys(handlersByLabel).map(label => ({
      name: label,
      label,
    })),
    onAccessibilityAction: event =>
      handlersByLabel[event.nativeEvent.actionName]?.(),
  };
}
