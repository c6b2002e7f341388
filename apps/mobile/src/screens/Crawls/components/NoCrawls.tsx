import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../../components/AppText';
import { PubSign } from '../../../components/PubSign/PubSign';
import { spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';

const WIDTH = 248;
const HEIGHT = 112;
const SIGN_SIZE = 56;
const ROUTE_PATH = 'M28 80 C84 108 60 28 124 28 S168 104 220 72';

/** The names and ids only choose each sign's emblem and colour. */
const SIGNS = [
  { id: 'node/1', name: 'The Crown', left: 0, top: 52 },
  { id: 'node/2', name: 'The Anchor', left: 96, top: 0 },
  { id: 'node/3', name: 'The Bell', left: 192, top: 44 },
];

export function NoCrawls() {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.illustration}>
        <Svg width={WIDTH} height={HEIGHT}>
          <Path
            d={ROUTE_PATH}
            fill="none"
            stroke={colors.primary}
            strokeWidth={4}
            strokeDasharray="0.1 9"
            strokeLinecap="round"
          />
        </Svg>
        {SIGNS.map(({ left, top, ...pub }) => (
          <View key={pub.id} style={[styles.sign, { left, top }]}>
            <PubSign pub={pub} size={SIGN_SIZE} />
          </View>
        ))}
      </View>
      <AppText role="heading" variant="section" align="center">
        Your first crawl starts here
      </AppText>
      <AppText color="textMuted" align="center" style={styles.hint}>
        Pick a few pubs. We'll map the walk and check their closing times.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.section,
    paddingTop: '16%',
  },
  illustration: { marginBottom: spacing.gutter },
  sign: { position: 'absolute' },
  hint: { maxWidth: 300 },
});
