import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastOffset } from '../../components/ToastProvider';
import { CrawlLoader } from '../../containers/CrawlLoader';
import { DetachedCrawlNotice } from '../../containers/DetachedCrawlNotice';
import { getElement } from '../../domain/arrays';
import type { CrawlWithPubs } from '../../domain/crawls/crawl';
import { useItinerary } from '../../hooks/useItinerary';
import { usePositionWatch } from '../../hooks/usePosition';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { GuidanceMap } from './components/GuidanceMap';
import { ProgressCard } from './components/ProgressCard';
import { StopPanel } from './components/StopPanel';
import { useGuidance } from './hooks/useGuidance';

function PositionWatcher() {
  usePositionWatch();
  return null;
}

interface CrawlModeProps {
  crawl: CrawlWithPubs;
}

function CrawlMode({ crawl }: CrawlModeProps) {
  const { colors } = useTheme();
  const navigation =
    useNavigation<RootScreenProps<'CrawlMode'>['navigation']>();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);
  const stop = getElement(crawl.stops, crawl.currentIndex);
  const { guidance, userPosition, isAtStop } = useGuidance(crawl, stop);
  const { legs, visits } = useItinerary(crawl, guidance.walk ?? undefined);
  useToastOffset(panelHeight);

  useEffect(() => {
    if (isFocused && crawl.state === 'finished') {
      navigation.replace('CrawlSummary', { crawlId: crawl.id });
    }
  }, [crawl.id, crawl.state, isFocused, navigation]);

  return (
    <View style={[styles.screen, { backgroundColor: colors.mapLand }]}>
      {isFocused && <PositionWatcher />}
      <GuidanceMap
        crawl={crawl}
        plannedLegs={legs}
        guidance={guidance}
        userPosition={userPosition}
        padding={{ top: headerHeight, bottom: panelHeight }}
      />
      <View
        onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
        style={[styles.header, { paddingTop: insets.top + spacing.sm }]}
      >
        <ProgressCard crawl={crawl} />
        {crawl.isDetached && <DetachedCrawlNotice crawl={crawl} />}
      </View>
      <View
        onLayout={event => setPanelHeight(event.nativeEvent.layout.height)}
        style={styles.panel}
      >
        <StopPanel
          crawl={crawl}
          stop={stop}
          visit={visits[stop.position]}
          guidance={guidance}
          isAtStop={isAtStop}
        />
      </View>
    </View>
  );
}

export function CrawlModeScreen({ route }: RootScreenProps<'CrawlMode'>) {
  return (
    <CrawlLoader
      crawlId={route.params.crawlId}
      renderCrawl={crawl => <CrawlMode crawl={crawl} />}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between' },
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  panel: { flexShrink: 1, maxHeight: '58%' },
});
