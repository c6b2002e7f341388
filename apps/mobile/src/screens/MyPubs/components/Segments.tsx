import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { sizes, spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';
import { useTextSize } from '../../../theme/useTextSize';

interface SegmentsProps<Value> {
  segments: readonly { value: Value; label: string; count?: number }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** Underline tabs, which scroll when their labels exceed the width. */
export function Segments<Value extends string>({
  segments,
  selectedValue,
  onSelect,
}: SegmentsProps<Value>) {
  const { colors } = useTheme();
  const { isLargeText } = useTextSize();

  return (
    <View style={[styles.container, { borderBottomColor: colors.border }]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        <View role="tablist" style={styles.tabs}>
          {segments.map(({ value, label, count }) => {
            const isSelected = value === selectedValue;
            const text = count ? `${label} (${count})` : label;
            return (
              <Touchable
                key={value}
                role="tab"
                accessibilityLabel={text}
                aria-selected={isSelected}
                onPress={() => onSelect(value)}
                style={[
                  styles.tab,
                  isLargeText && styles.largeTextTab,
                  {
                    borderBottomColor: isSelected
                      ? colors.primary
                      : colors.transparent,
                  },
                ]}
              >
                <AppText
                  weight="semiBold"
                  color={isSelected ? 'primaryText' : 'textMuted'}
                >
                  {text}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderBottomWidth: 1 },
  tabs: { flexGrow: 1, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingTop: 3,
    borderBottomWidth: 3,
  },
  largeTextTab: { paddingHorizontal: spacing.md },
});
