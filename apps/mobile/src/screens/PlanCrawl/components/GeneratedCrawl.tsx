import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { SkeletonList } from '../../../components/SkeletonList';
import { StackScreen } from '../../../components/StackScreen';
import { StartCrawlButton } from '../../../containers/StartCrawlButton';
import { MIN_STOP_COUNT } from '../../../domain/crawls/crawl';
import { getDefaultCrawlName } from '../../../domain/crawls/lifecycle';
import type { Coordinate } from '../../../domain/geo';
import type { Pub } from '../../../domain/pubs/pub';
import { formatUkTime, getUkDate } from '../../../domain/ukTime';
import { useCrawlActions } from '../../../hooks/useCrawlActions';
import type { RootScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme/metrics';
import { useGeneratedCrawl } from '../hooks/useGeneratedCrawl';
import { PlanOptionChips } from './PlanOptionChips';
import { PlanPreview } from './PlanPreview';
import { PubsUnavailable } from './PubsUnavailable';
import { TooFewPubs } from './TooFewPubs';

interface GeneratedCrawlProps {
  origin: Coordinate;
  startName: string;
  firstPub: Pub | null;
}

export function GeneratedCrawl({
  origin,
  startName,
  firstPub,
}: GeneratedCrawlProps) {
  const navigation =
    useNavigation<RootScreenProps<'PlanCrawl'>['navigation']>();
  const { createCrawl } = useCrawlActions();
  const { pubs, status, options, canShuffle, shufflePubs, changeOptions } =
    useGeneratedCrawl(origin, firstPub);
  const [isSaving, setIsSaving] = useState(false);
  const hasPlan = status === 'ready' && pubs.length >= MIN_STOP_COUNT;

  function saveDraft() {
    const date = getUkDate(options.firstArrival);
    return createCrawl({
      name: getDefaultCrawlName(date),
      date,
      startTime: formatUkTime(options.firstArrival),
      pubIds: pubs.map(pub => pub.id),
    });
  }

  async function openEditor() {
    setIsSaving(true);
    const crawl = await saveDraft();
    if (crawl) {
      navigation.replace('CrawlEditor', { crawlId: crawl.id });
    } else {
      setIsSaving(false);
    }
  }

  return (
    <StackScreen
      title="Plan one for me"
      footer={
        <View style={styles.actions}>
          <Button
            label="Save and edit"
            variant="secondary"
            isDisabled={!hasPlan}
            isBusy={isSaving}
            onPress={openEditor}
            style={styles.action}
          />
          <StartCrawlButton
            getCrawl={saveDraft}
            isDisabled={!hasPlan}
            style={styles.action}
          />
        </View>
      }
    >
      <PlanOptionChips
        startName={startName}
        options={options}
        onChange={changeOptions}
      />
      <ScrollView contentContainerStyle={styles.content}>
        {status === 'loading' && <SkeletonList rowCount={options.stopCount} />}
        {status === 'unavailable' && <PubsUnavailable />}
        {status === 'ready' && pubs.length < options.stopCount && (
          <TooFewPubs
            pubCount={pubs.length}
            options={options}
            onChange={changeOptions}
          />
        )}
        {hasPlan && (
          <PlanPreview
            pubs={pubs}
            firstArrival={options.firstArrival}
            onShuffle={canShuffle ? shufflePubs : undefined}
          />
        )}
      </ScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
