import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faListOl } from '@fortawesome/free-solid-svg-icons/faListOl';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { CrawlProgressBar } from '../../../components/CrawlProgressBar';
import { Dialog } from '../../../components/Dialog';
import { IconButton } from '../../../components/IconButton';
import { TextButton } from '../../../components/TextButton';
import { GroupStatus } from '../../../containers/GroupStatus';
import type { CrawlWithPubs } from '../../../domain/crawls/crawl';
import {
  formatProgress,
  formatReachedStops,
} from '../../../domain/crawls/crawlText';
import { useCrawlActions } from '../../../hooks/useCrawlActions';
import { spacing } from '../../../theme/metrics';
import { maxFontScale } from '../../../theme/typography';

interface ProgressCardProps {
  crawl: CrawlWithPubs;
}

export function ProgressCard({ crawl }: ProgressCardProps) {
  const navigation = useNavigation();
  const { changeCrawl } = useCrawlActions();
  const [isEnding, setIsEnding] = useState(false);

  function handleEnd() {
    setIsEnding(false);
    changeCrawl(crawl.id, { type: 'end' });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconButton
          icon={faChevronDown}
          accessibilityLabel="Minimise"
          onPress={navigation.goBack}
        />
        <AppText
          role="heading"
          accessibilityLiveRegion="polite"
          variant="section"
          maxFontSizeMultiplier={maxFontScale.compact}
          style={styles.title}
        >
          {formatProgress(crawl)}
        </AppText>
        <IconButton
          icon={faListOl}
          accessibilityLabel="All stops"
          color="primaryText"
          onPress={() =>
            navigation.navigate('CrawlEditor', { crawlId: crawl.id })
          }
        />
        <TextButton
          label="End crawl"
          color="dangerText"
          maxFontSizeMultiplier={maxFontScale.compact}
          onPress={() => setIsEnding(true)}
          style={styles.endButton}
        />
      </View>
      <View style={styles.details}>
        <CrawlProgressBar crawl={crawl} />
        {crawl.shareCode !== null && <GroupStatus crawl={crawl} />}
      </View>
      {isEnding && (
        <Dialog
          title="Call it a night?"
          message={`${formatReachedStops(crawl)}. ${crawl.shareCode === null ? "You'll see your summary next." : 'Ending it here leaves the others to carry on.'}`}
          actions={[
            { label: 'End crawl', variant: 'danger', onPress: handleEnd },
          ]}
          closeLabel="Keep going"
          onClose={() => setIsEnding(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.md,
  },
  title: { flexShrink: 1 },
  endButton: { flexShrink: 1, marginLeft: 'auto' },
  details: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
});
