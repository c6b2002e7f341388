import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faPersonWalking } from '@fortawesome/free-solid-svg-icons/faPersonWalking';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { StartCrawlButton } from '../../../containers/StartCrawlButton';
import {
  hasEnoughStops,
  type CrawlWithPubs,
} from '../../../domain/crawls/crawl';
import { canShareProgress } from '../../../domain/crawls/progress';
import { useRequireSignIn } from '../../../hooks/useRequireSignIn';
import type { RootScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme/metrics';

interface EditorActionsProps {
  crawl: CrawlWithPubs;
  onShare: () => void;
}

export function EditorActions({ crawl, onShare }: EditorActionsProps) {
  const navigation =
    useNavigation<RootScreenProps<'CrawlEditor'>['navigation']>();
  const requireSignIn = useRequireSignIn();
  const isDisabled = !hasEnoughStops(crawl);
  const params = { crawlId: crawl.id };

  if (crawl.state === 'finished') {
    return (
      <Button
        label="See summary"
        onPress={() => navigation.replace('CrawlSummary', params)}
      />
    );
  }
  return (
    <View style={styles.row}>
      <Button
        label="Share"
        icon={faArrowUpFromBracket}
        variant="secondary"
        isDisabled={isDisabled}
        onPress={
          crawl.shareCode === null
            ? () => requireSignIn('share', onShare)
            : onShare
        }
        style={styles.button}
      />
      {crawl.state === 'active' ? (
        <Button
          label="Resume"
          icon={faPersonWalking}
          onPress={() => navigation.popTo('CrawlMode', params)}
          style={styles.button}
        />
      ) : (
        <StartCrawlButton
          asksForConsent={canShareProgress(crawl)}
          getCrawl={() => crawl}
          isDisabled={isDisabled}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
