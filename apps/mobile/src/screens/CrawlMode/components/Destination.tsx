import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { PubSign } from '../../../components/PubSign/PubSign';
import { Touchable } from '../../../components/Touchable';
import { OpeningStatus } from '../../../containers/OpeningStatus';
import { formatLeg } from '../../../domain/crawls/crawlText';
import type { Walk } from '../../../domain/crawls/leg';
import type { Pub } from '../../../domain/pubs/pub';
import { useOpenPub } from '../../../hooks/useOpenPub';
import { useSettings } from '../../../hooks/useSettings';
import { spacing } from '../../../theme/metrics';

interface DestinationProps {
  pub: Pub;
  walk: Walk | null;
  isAtStop: boolean;
  /** The user is still in the previous pub. */
  isUpNext: boolean;
  showsOpeningStatus: boolean;
}

export function Destination({
  pub,
  walk,
  isAtStop,
  isUpNext,
  showsOpeningStatus,
}: DestinationProps) {
  const openPub = useOpenPub();
  const { distanceUnit } = useSettings().settings;
  const walkText = walk
    ? formatLeg(walk, distanceUnit)
    : (pub.address ?? 'First stop');
  const title = isUpNext ? `Next: ${pub.name}` : pub.name;
  const detailText = isAtStop ? "You're here" : walkText;

  return (
    <Touchable
      accessibilityLabel={`${title}, ${detailText}`}
      onPress={() => openPub(pub)}
      style={styles.row}
    >
      <PubSign pub={pub} size={isUpNext ? 44 : 52} />
      <View style={styles.text}>
        <AppText variant={isUpNext ? 'row' : 'title'} numberOfLines={2}>
          {title}
        </AppText>
        <View style={styles.details}>
          <AppText variant="small" color="textMuted">
            {detailText}
          </AppText>
          {showsOpeningStatus && <OpeningStatus pub={pub} variant="small" />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
