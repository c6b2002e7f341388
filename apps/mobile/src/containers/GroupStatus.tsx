import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { TextButton } from '../components/TextButton';
import type { CrawlWithPubs } from '../domain/crawls/crawl';
import { formatGroupStatus } from '../domain/crawls/crawlText';
import { findCatchUpStop } from '../domain/crawls/progress';
import { useCrawlActions } from '../hooks/useCrawlActions';
import { useNow } from '../hooks/useNow';
import { spacing } from '../theme/metrics';

interface GroupStatusProps {
  crawl: CrawlWithPubs;
}

/** One line about a shared crawl's group, with a way to catch up with it. */
export function GroupStatus({ crawl }: GroupStatusProps) {
  const now = useNow();
  const { changeCrawl } = useCrawlActions();
  const catchUpStop = findCatchUpStop(crawl, now);

  function handleCatchUp(stopId: string) {
    changeCrawl(
      crawl.id,
      { type: 'setCurrentStop', stopId },
      {
        message: 'Heading for the group',
        undoAction: { type: 'restoreProgress', snapshot: crawl },
      },
    );
  }

  return (
    <View aria-live="polite" style={styles.row}>
      <Icon icon={faUserGroup} size={14} color="textMuted" />
      <AppText
        variant="metadata"
        color="textMuted"
        numberOfLines={2}
        style={styles.text}
      >
        {formatGroupStatus(crawl, now)}
      </AppText>
      {catchUpStop && (
        <TextButton
          label="Catch up"
          onPress={() => handleCatchUp(catchUpStop.id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
