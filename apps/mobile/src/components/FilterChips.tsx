import { PUB_FILTERS, type PubFilter } from '../domain/pubs/filters';
import { Chip } from './Chip';
import { FILTER_APPEARANCE } from './filterAppearance';

interface FilterChipsProps {
  filters: readonly PubFilter[];
  options?: readonly PubFilter[];
  onChange: (filters: PubFilter[]) => void;
}

/** One chip per option, for a `ChipRow` or a wrapping view. */
export function FilterChips({
  filters,
  options = PUB_FILTERS,
  onChange,
}: FilterChipsProps) {
  return options.map(option => {
    const { label, icon } = FILTER_APPEARANCE[option];
    const isSelected = filters.includes(option);
    const nextFilters = isSelected
      ? filters.filter(filter => filter !== option)
      : [...filters, option];
    return (
      <Chip
        key={option}
        role="checkbox"
        label={label}
        icon={icon}
        isSelected={isSelected}
        onPress={() => onChange(nextFilters)}
      />
    );
  });
}
