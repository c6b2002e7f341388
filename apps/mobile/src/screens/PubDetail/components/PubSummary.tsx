import { faDoorClosed } from '@fortawesome/free-solid-svg-icons/faDoorClosed';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { FeatureTags, listFeatureTags } from '../../../components/FeatureTags';
import { PubSign } from '../../../components/PubSign/PubSign';
import { formatDistance } from '../../../domain/formatting';
import { calculateDistanceM } from '../../../domain/geo';
import type { Pub } from '../../../domain/pubs/pub';
import { useDistanceOrigin } from '../../../hooks/useDistanceOrigin';
import { useSettings } from '../../../hooks/useSettings';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';

const MAP_HEIGHT_FRACTION = 0.2;
const MAP_ZOOM = 16;
const SIGN_SIZE = 76;

interface PubSummaryProps {
  pub: Pub;
}

function useDistanceText(pub: Pub): string | null {
  const { origin, townName } = useDistanceOrigin();
  const { distanceUnit } = useSettings().settings;
  if (origin === null) {
    return null;
  }
  const text = formatDistance(calculateDistanceM(origin, pub), distanceUnit);
  return townName ? `${text} from the centre of ${townName}` : text;
}

export function PubSummary({ pub }: PubSummaryProps) {
  const { colors } = useTheme();
  const { MapView } = useServices();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const distanceText = useDistanceText(pub);
  const coordinate = { lat: pub.lat, lon: pub.lon };
  const subtitle = [pub.kind === 'bar' && 'Bar', pub.address, distanceText]
    .filter(Boolean)
    .join(' · ');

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
        style={{ height: insets.top + height * MAP_HEIGHT_FRACTION }}
      />
      <View style={styles.summary}>
        <View
          style={[styles.signFrame, { backgroundColor: colors.background }]}
        >
          <PubSign pub={pub} size={SIGN_SIZE} />
        </View>
        <AppText role="heading" variant="pageTitle">
          {pub.name}
        </AppText>
        {subtitle !== '' && (
          <AppText selectable variant="small" color="textMuted">
            {subtitle}
          </AppText>
        )}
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
