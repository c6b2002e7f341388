import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import { spacing } from '../theme/metrics';
import { maxFontScale } from '../theme/typography';
import { AppText } from './AppText';

interface OsmCreditProps {
  /** Replaces the padding of a list footer. */
  style?: StyleProp<TextStyle>;
}

export function OsmCredit({ style = styles.footer }: OsmCreditProps) {
  return (
    <AppText
      variant="caption"
      color="textMuted"
      align="center"
      maxFontSizeMultiplier={maxFontScale.compact}
      style={style}
    >
      © OpenStreetMap contributors
    </AppText>
  );
}

const styles = StyleSheet.create({
  footer: { padding: spacing.gutter },
});
