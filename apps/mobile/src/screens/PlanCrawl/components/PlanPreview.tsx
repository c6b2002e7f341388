import { faShuffle } from '@fortawesome/free-solid-svg-icons/faShuffle';
import { StyleSheet } from 'react-native';

import { RouteMap } from '../../../components/map/RouteMap';
import { OfflineLabel } from '../../../components/OfflineLabel';
import { OsmCredit } from '../../../components/OsmCredit';
import { TextButton } from '../../../components/TextButton';
import { StopListHeader } from '../../../containers/StopListHeader';
import { StopRow } from '../../../containers/StopRow';
import { DEFAULT_MINUTES_PER_STOP } from '../../../domain/crawls/crawl';
import { listVisits } from '../../../domain/crawls/schedule';
import type { Pub } from '../../../domain/pubs/pub';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLegs } from '../../../hooks/useLegs';
import { useOpenPub } from '../../../hooks/useOpenPub';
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
  const openPub = useOpenPub();
  const isOnline = useIsOnline();
  const legs = useLegs(pubs);
  const visits = listVisits(firstArrival, DEFAULT_MINUTES_PER_STOP, legs);

  return (
    <>
      {!isOnline && <OfflineLabel />}
      <RouteMap pubs={pubs} legs={legs} />
      <StopListHeader
        stopCount={pubs.length}
        legs={legs}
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
          onPress={() => openPub(pub)}
        />
      ))}
      <OsmCredit />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
