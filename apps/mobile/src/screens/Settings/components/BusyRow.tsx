import { ActivityIndicator } from 'react-native';

import { ListRow } from '../../../components/ListRow';
import { useTheme } from '../../../theme/ThemeContext';

interface BusyRowProps {
  label: string;
}

/** Replaces a row while its action runs. */
export function BusyRow({ label }: BusyRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      label={label}
      trailing={<ActivityIndicator aria-hidden color={colors.textMuted} />}
    />
  );
}
