import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { spacing } from '../../../theme/metrics';
import { maxFontScale } from '../../../theme/typography';

/** A carousel item has a fixed height. */
const SINGLE_LINE_PROPS = {
  numberOfLines: 1,
  maxFontSizeMultiplier: maxFontScale.compact,
};

interface RankingTileTextProps {
  name: string;
  reason: string;
  distanceText: string | null;
}

export function RankingTileText({
  name,
  reason,
  distanceText,
}: RankingTileTextProps) {
  return (
    <View style={styles.fill}>
      <View style={styles.title}>
        <AppText {...SINGLE_LINE_PROPS} weight="semiBold" style={styles.fill}>
          {name}
        </AppText>
        {distanceText !== null && (
          <AppText
            {...SINGLE_LINE_PROPS}
            variant="metadata"
            color="textMuted"
            isTabular
          >
            {distanceText}
          </AppText>
        )}
      </View>
      <AppText {...SINGLE_LINE_PROPS} variant="metadata" color="textMuted">
        {reason}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
