import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faWandMagicSparkles } from '@fortawesome/free-solid-svg-icons/faWandMagicSparkles';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ButtonRow } from '../../../components/ButtonRow';
import { CrawlNameDialog } from '../../../components/CrawlNameDialog';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { getDefaultCrawlName } from '../../../domain/crawls/lifecycle';
import type { UkDate } from '../../../domain/ukTime';
import { useCrawlActions } from '../../../hooks/useCrawlActions';
import { radii, spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';

interface CrawlShortcutsProps {
  today: UkDate;
}

/** The three ways to get a crawl: make, join or generate one. */
export function CrawlShortcuts({ today }: CrawlShortcutsProps) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { createCrawl } = useCrawlActions();
  const [isNaming, setIsNaming] = useState(false);

  async function createDraft(name: string) {
    const crawl = await createCrawl({ name, date: today, pubIds: [] });
    if (crawl) {
      navigation.navigate('CrawlEditor', { crawlId: crawl.id });
    }
    return crawl;
  }

  return (
    <View style={styles.container}>
      <ButtonRow
        buttons={[
          {
            label: 'New crawl',
            icon: faPlus,
            onPress: () => setIsNaming(true),
          },
          {
            label: 'Join with code',
            variant: 'secondary',
            onPress: () => navigation.navigate('JoinCrawl'),
          },
        ]}
      />
      <Touchable
        accessibilityLabel="Plan one for me"
        onPress={() => navigation.navigate('PlanCrawl')}
        style={[styles.planner, { backgroundColor: colors.accentTint }]}
      >
        <Icon icon={faWandMagicSparkles} size={22} color="accent" />
        <View style={styles.plannerText}>
          <AppText variant="row">Plan one for me</AppText>
          <AppText variant="metadata" color="textMuted">
            A short walk between pubs near you
          </AppText>
        </View>
        <Icon icon={faChevronRight} size={12} color="textMuted" />
      </Touchable>
      {isNaming && (
        <CrawlNameDialog
          title="New crawl"
          submitLabel="Create"
          initialName={getDefaultCrawlName(today)}
          onSubmit={createDraft}
          onClose={() => setIsNaming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  planner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.gutter,
    borderRadius: radii.card,
  },
  plannerText: { flex: 1 },
});
