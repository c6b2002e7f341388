import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeContext';

export type { IconDefinition };

interface IconProps {
  icon: IconDefinition;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control or adjacent text carries the label. */
export const Icon = memo(({ icon, size = 16, color = 'text' }: IconProps) => {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <FontAwesomeIcon icon={icon} size={size} color={colors[color]} />
    </View>
  );
});
