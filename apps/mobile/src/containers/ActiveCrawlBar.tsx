import { faChevronUp } from '@fortawesome/free-solid-svg-icons/faChevronUp';
import { faPersonWalking } from '@fortawesome/free-solid-svg-icons/faPersonWalking';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { getCurrentStop, type CrawlWithPubs } from '../domain/crawls/crawl';
import { formatProgress } from '../domain/crawls/crawlText';
import { formatDuration } from '../domain/formatting';
import { useItinerary } from '../hooks/useItinerary';
import { useLiveCrawl } from '../hooks/useLiveCrawl';
import { useGetActiveCrawlQuery } from '../store/crawls/crawlsApi';
import { ANIMATION_DURATION_MS, radii, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { maxFontScale } from '../theme/typography';

interface CrawlBarProps {
  crawl: CrawlWithPubs;
}

function CrawlBar({ crawl }: CrawlBarProps) {
  const { colors, shadows } = useTheme();
  const navigation = useNavigation();
  const { legs } = useItinerary(crawl);
  const leg = legs[crawl.currentIndex - 1];
  const pubName = getCurrentStop(crawl)?.pub.name;
  const title = crawl.presentStopId === null ? pubName : `Next: ${pubName}`;

  return (
    <Animated.View entering={FadeInDown.duration(ANIMATION_DURATION_MS)}>
      <Touchable
        accessibilityLabel={`Return to ${crawl.name}, ${formatProgress(crawl)}, ${title}`}
        onPress={() => navigation.navigate('CrawlMode', { crawlId: crawl.id })}
        style={[
          styles.bar,
          shadows.floating,
          { backgroundColor: colors.primaryFill },
        ]}
      >
        <Icon icon={faPersonWalking} size={22} color="onFill" />
        <View style={styles.text}>
          <AppText
            variant="row"
            color="onFill"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScale.compact}
          >
            {title}
          </AppText>
          <AppText
            variant="metadata"
            color="onFill"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScale.compact}
          >
            {formatProgress(crawl)} ·{' '}
            {leg ? formatDuration(leg.durationS) : crawl.name}
          </AppText>
        </View>
        <Icon icon={faChevronUp} size={14} color="onFill" />
      </Touchable>
    </Animated.View>
  );
}

/** The way back to the active crawl, above the tabs. */
export function ActiveCrawlBar() {
  const { data: crawl } = useGetActiveCrawlQuery();
  useLiveCrawl(crawl);
  return crawl ? <CrawlBar crawl={crawl} /> : null;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
  },
  text: { flex: 1 },
});
