import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ComponentProps } from 'react';
import { View } from 'react-native';

/**
 * FlashList 2.3 throws "index out of bounds" when a layout event arrives for
 * an index that has since been removed (Shopify/flash-list#2291). This cell
 * sends each event to its current handler, and to none once unmounted.
 */
function ListCell({ onLayout, ...viewProps }: ComponentProps<typeof View>) {
  const onLayoutRef = useRef(onLayout);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return (
    <View {...viewProps} onLayout={event => onLayoutRef.current?.(event)} />
  );
}

/** A FlashList whose data can safely shrink. */
export function AppList<Item>(props: FlashListProps<Item>) {
  return <FlashList {...props} CellRendererComponent={ListCell} />;
}
