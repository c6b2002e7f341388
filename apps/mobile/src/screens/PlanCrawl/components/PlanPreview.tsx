import { faShuffle } from '@fortawesome/free-solid-svg-icons/faShuffle';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { OfflineLabel } from '../../../components/OfflineLabel';
import { OsmCredit } from '../../../components/OsmCredit';
import { SectionHeader } from '../../../components/SectionHeader';
import { TextButton } from '../../../components/TextButton';
import { RouteMap } from '../../../containers/RouteMap';
import { StopRow } from '../../../containers/StopRow';
import { DEFAULT_MINUTES_PER_STOP } from '../../../domain/crawls/crawl';
import { formatTotalWalk } from '../../../domain/crawls/crawlText';
import { sumWalks } from '../../../domain/crawls/leg';
import { listVisits } from '../../../domain/crawls/schedule';
import { formatCount } from '../../../domain/formatting';
import type { Pub } from '../../../domain/pubs/pub';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLegs } from '../../../hooks/useLegs';
import { useSettings } from '../../../hooks/useSettings';
import { spacing } from '../../../theme/metrics';

interface PlanPreviewProps {
  pubs: Pub[];
  firstArrival: Date;
  onShuffle?: () => void;
}

export function PlanPreview({
  pubs,
  firstArrival,
  onShuffle,
}: PlanPreviewProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { distanceUnit } = useSettings().settings;
  const legs = useLegs(pubs);
  const visits = listVisits(firstArrival, DEFAULT_MINUTES_PER_STOP, legs);

  return (
    <>
      {!isOnline && <OfflineLabel />}
      <RouteMap pubs={pubs} legs={legs} />
      <SectionHeader
        title={formatCount(pubs.length, 'stop')}
        subtitle={formatTotalWalk(sumWalks(legs), distanceUnit)}
        trailing={
          onShuffle && (
            <TextButton label="Shuffle" icon={faShuffle} onPress={onShuffle} />
          )
        }
        style={styles.header}
      />
      {pubs.map((pub, index) => (
        <StopRow
          key={pub.id}
          pub={pub}
          stopNumber={index + 1}
          visit={visits[index]}
          nextLeg={legs[index]}
          onPress={() => navigation.navigate('PubDetail', { pubId: pub.id })}
        />
      ))}
      <OsmCredit />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
