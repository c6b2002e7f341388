import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS, radii } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  hint?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, so that its target is 44 points high. */
export function SwitchRow({
  label,
  hint,
  isOn,
  onChange,
  isDisabled = false,
}: SwitchRowProps) {
  const { colors, shadows } = useTheme();

  return (
    <Touchable
      role="switch"
      accessibilityLabel={label}
      accessibilityHint={hint}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        label={label}
        hint={hint}
        trailing={
          <View
            style={[
              styles.track,
              isOn && styles.trackOn,
              { backgroundColor: isOn ? colors.success : colors.border },
            ]}
          >
            <Animated.View
              layout={LinearTransition.duration(ANIMATION_DURATION_MS)}
              style={[
                styles.thumb,
                shadows.floating,
                { backgroundColor: colors.onFill },
              ]}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 2, borderRadius: radii.pill },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 25, height: 25, borderRadius: radii.pill },
});
