import { faDoorClosed } from '@fortawesome/free-solid-svg-icons/faDoorClosed';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { FeatureTags, listFeatureTags } from '../../../components/FeatureTags';
import { PubSign } from '../../../components/PubSign/PubSign';
import { formatDistance } from '../../../domain/formatting';
import { calculateDistanceM, getCoordinate } from '../../../domain/geo';
import type { Pub } from '../../../domain/pubs/pub';
import { useDistanceOrigin } from '../../../hooks/useDistanceOrigin';
import { useSettings } from '../../../hooks/useSettings';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';
import { useMapHeight } from '../hooks/useMapHeight';

const MAP_ZOOM = 16;
const SIGN_SIZE = 76;
const MAX_LARGE_TITLE_LENGTH = 36;

interface PubSummaryProps {
  pub: Pub;
}

/** A distance from a town's centre is too long to share the address's line. */
function useSubtitleLines(pub: Pub): string[] {
  const { origin, townName } = useDistanceOrigin();
  const { distanceUnit } = useSettings().settings;
  const distanceText =
    origin && formatDistance(calculateDistanceM(origin, pub), distanceUnit);
  const addressParts = [pub.kind === 'bar' && 'Bar', pub.address];
  const lines = townName
    ? [addressParts, [`${distanceText} from the centre of ${townName}`]]
    : [[...addressParts, distanceText]];
  return lines.map(parts => parts.filter(Boolean).join(' · ')).filter(Boolean);
}

export function PubSummary({ pub }: PubSummaryProps) {
  const { colors } = useTheme();
  const { MapView } = useServices();
  const insets = useSafeAreaInsets();
  const mapHeight = useMapHeight();
  const subtitleLines = useSubtitleLines(pub);
  const coordinate = getCoordinate(pub);

  return (
    <>
      <MapView
        accessibilityLabel={`Map showing ${pub.name}`}
        camera={{ kind: 'center', center: coordinate, zoom: MAP_ZOOM }}
        isInteractive={false}
        markers={[
          {
            kind: 'pub',
            id: pub.id,
            coordinate,
            accessibilityLabel: pub.name,
            isSelected: true,
          },
        ]}
        padding={{ top: insets.top + spacing.section }}
        style={{ height: mapHeight }}
      />
      <View style={styles.summary}>
        <View
          style={[styles.signFrame, { backgroundColor: colors.background }]}
        >
          <PubSign pub={pub} size={SIGN_SIZE} />
        </View>
        <AppText
          role="heading"
          variant={
            pub.name.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'pageTitle'
          }
        >
          {pub.name}
        </AppText>
        {subtitleLines.map(line => (
          <AppText key={line} selectable variant="small" color="textMuted">
            {line}
          </AppText>
        ))}
        {pub.isClosed ? (
          <Banner
            icon={faDoorClosed}
            tone="danger"
            title="Closed down"
            message="This pub is no longer on the map. Your marks and drinks are still here."
            style={styles.separated}
          />
        ) : (
          <FeatureTags tags={listFeatureTags(pub)} style={styles.separated} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.gutter, marginTop: -SIGN_SIZE / 2 },
  signFrame: {
    alignSelf: 'flex-start',
    marginLeft: -spacing.xs,
    marginBottom: spacing.xs,
    padding: spacing.xs,
    borderRadius: 22,
  },
  separated: { marginTop: 10 },
});
