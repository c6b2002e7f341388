import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem extends Pick<
  ListRowProps,
  'label' | 'hint' | 'icon' | 'isDestructive'
> {
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  subtitle?: string;
  items: MenuItem[];
  onClose: () => void;
}

/** Closes, then runs the chosen item. */
export function MenuSheet({ title, subtitle, items, onClose }: MenuSheetProps) {
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      {items.map((item, index) => (
        <ListRow
          key={item.label}
          {...item}
          trailing={null}
          hasDivider={index < items.length - 1}
          onPress={() => {
            onClose();
            item.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
