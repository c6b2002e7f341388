import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { View } from 'react-native';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  subtitle?: string;
  options: readonly Option<Value>[];
  selectedValue?: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** Picks one value, then closes. */
export function OptionSheet<Value>({
  title,
  subtitle,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>) {
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <View role="radiogroup">
        {options.map(({ value, label, hint }, index) => (
          <Touchable
            key={label}
            role="radio"
            accessibilityLabel={label}
            accessibilityHint={hint}
            aria-checked={value === selectedValue}
            onPress={() => {
              onClose();
              onSelect(value);
            }}
          >
            <ListRow
              label={label}
              hint={hint}
              hasDivider={index < options.length - 1}
              trailing={
                value === selectedValue && (
                  <Icon icon={faCheck} color="primaryText" />
                )
              }
            />
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}
