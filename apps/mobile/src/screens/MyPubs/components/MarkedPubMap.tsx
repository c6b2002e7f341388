import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { OsmCredit } from '../../../components/OsmCredit';
import { PubMap } from '../../../containers/PubMap';
import { SelectedPubCard } from '../../../containers/SelectedPubCard';
import { getCoordinate } from '../../../domain/geo';
import type { Pub } from '../../../domain/pubs/pub';
import { useDistanceOrigin } from '../../../hooks/useDistanceOrigin';
import { spacing } from '../../../theme/metrics';

interface MarkedPubMapProps {
  pubs: Pub[];
}

export function MarkedPubMap({ pubs }: MarkedPubMapProps) {
  const { origin } = useDistanceOrigin();
  const tabBarHeight = useBottomTabBarHeight();
  const [selectedPubId, setSelectedPubId] = useState<string | null>(null);
  const selectedPub = pubs.find(pub => pub.id === selectedPubId);

  return (
    <View style={[styles.frame, { paddingBottom: tabBarHeight }]}>
      <PubMap
        pubs={pubs}
        camera={{
          kind: 'fit',
          coordinates: pubs.map(getCoordinate),
        }}
        padding={{ bottom: tabBarHeight }}
        selectedPubId={selectedPubId}
        onSelectPub={setSelectedPubId}
      />
      {selectedPub && (
        <SelectedPubCard
          key={selectedPub.id}
          pub={selectedPub}
          origin={origin}
        />
      )}
      <View style={styles.credit}>
        <OsmCredit isOverMap />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end' },
  credit: { alignSelf: 'flex-end', marginRight: spacing.gutter },
});
