import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { QuickDrinkSheet } from '../../../containers/QuickDrinkSheet';
import type { Crawl, StopWithPub } from '../../../domain/crawls/crawl';
import type { CrawlAction } from '../../../domain/crawls/crawlAction';
import { canAdvanceCrawl } from '../../../domain/crawls/progress';
import { useCrawlActions } from '../../../hooks/useCrawlActions';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';

const DOUBLE_TAP_INTERVAL_MS = 400;

interface ProgressButtonsProps {
  crawl: Crawl;
  stop: StopWithPub;
  isAtStop: boolean;
}

export function ProgressButtons({
  crawl,
  stop,
  isAtStop,
}: ProgressButtonsProps) {
  const { haptics } = useServices();
  const { colors } = useTheme();
  const { changeCrawl } = useCrawlActions();
  const [isLoggingDrink, setIsLoggingDrink] = useState(false);
  const isInPub = crawl.presentStopId !== null;
  const awayVariant = isInPub ? 'secondary' : 'primary';

  // The buttons are briefly disabled after each change, or a double tap would also act on the following stop.
  const progressKey = `${stop.id}:${crawl.presentStopId}`;
  const isDisabled =
    useDebouncedValue(progressKey, DOUBLE_TAP_INTERVAL_MS) !== progressKey;

  function changeProgress(action: CrawlAction, message: string) {
    haptics.playFeedback(action.type === 'arrive' ? 'success' : 'selection');
    changeCrawl(crawl.id, action, {
      message,
      undoAction: { type: 'restoreProgress', snapshot: crawl },
    });
  }

  return (
    <View style={styles.container}>
      <Button
        label="Arrived"
        icon={faCheck}
        isDisabled={isDisabled}
        variant={isAtStop ? 'success' : awayVariant}
        onPress={() =>
          changeProgress(
            { type: 'arrive', stopId: stop.id },
            `Arrived at ${stop.pub.name}`,
          )
        }
        style={[
          styles.arrivedButton,
          isAtStop && { boxShadow: `0 0 0 4px ${colors.successTint}` },
        ]}
      />
      <ButtonRow
        buttons={[
          {
            label: 'Skip',
            isDisabled,
            variant: 'secondary',
            onPress: () =>
              changeProgress(
                { type: 'skip', stopId: stop.id },
                `Skipped ${stop.pub.name}`,
              ),
          },
          {
            label: 'Next',
            variant: isInPub && !isAtStop ? 'primary' : 'secondary',
            isDisabled: isDisabled || !canAdvanceCrawl(crawl),
            onPress: () =>
              changeProgress(
                { type: 'advance' },
                `${isInPub ? 'Off to' : 'Passed'} ${stop.pub.name}`,
              ),
          },
          {
            label: 'Log drink',
            icon: faPlus,
            variant: 'secondary',
            onPress: () => setIsLoggingDrink(true),
            style: styles.drinkButton,
          },
        ]}
      />
      {isLoggingDrink && (
        <QuickDrinkSheet onClose={() => setIsLoggingDrink(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  arrivedButton: { minHeight: 56 },
  drinkButton: { flex: 1.7 },
});
