import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppList } from '../../components/AppList';
import { Button } from '../../components/Button';
import { DrinksPlaceholder } from '../../components/DrinksPlaceholder';
import { PubSign } from '../../components/PubSign/PubSign';
import { SectionHeader } from '../../components/SectionHeader';
import { StackScreen } from '../../components/StackScreen';
import { DrinkEntryRow } from '../../containers/DrinkEntryRow';
import { formatRating } from '../../domain/drinks/drinkText';
import type { RatedTotals } from '../../domain/drinks/totals';
import { formatCount } from '../../domain/formatting';
import { formatRelativeDate, getUkDate } from '../../domain/ukTime';
import { useToday } from '../../hooks/useToday';
import type { RootScreenProps } from '../../navigation/types';
import {
  useGetPubDrinkTotalsQuery,
  useListPubDrinksInfiniteQuery,
} from '../../store/drinks/drinksApi';
import { useGetPubQuery } from '../../store/pubs/pubsApi';
import { spacing } from '../../theme/metrics';

function formatSummary({ drinkCount, averageRating }: RatedTotals): string {
  const countText = formatCount(drinkCount, 'drink');
  return averageRating === null
    ? countText
    : `${countText} · average rating ${formatRating(averageRating)}`;
}

export function PubDrinksScreen({
  navigation,
  route,
}: RootScreenProps<'PubDrinks'>) {
  const { pubId } = route.params;
  const today = useToday();
  const { data: pub } = useGetPubQuery(pubId);
  const { data: totals } = useGetPubDrinkTotalsQuery(pubId);
  const history = useListPubDrinksInfiniteQuery(pubId);
  const pages = history.data?.pages;
  const drinks = useMemo(() => pages?.flat(), [pages]);

  return (
    <StackScreen
      title="Your drinks"
      footer={
        <Button
          label="Log drink here"
          icon={faPlus}
          onPress={() => navigation.navigate('DrinkForm', { pubId })}
        />
      }
    >
      <AppList
        data={drinks}
        keyExtractor={drink => drink.id}
        renderItem={({ item: drink }) => (
          <View style={styles.gutter}>
            <DrinkEntryRow
              drink={drink}
              notes={drink.notes}
              timeText={formatRelativeDate(
                getUkDate(drink.loggedAt),
                'short',
                today,
              )}
            />
          </View>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => history.hasNextPage && history.fetchNextPage()}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          pub && (
            <View style={styles.header}>
              <PubSign pub={pub} size={56} />
              <SectionHeader
                title={pub.name}
                subtitle={totals && formatSummary(totals)}
                style={styles.title}
              />
            </View>
          )
        }
        ListEmptyComponent={
          <DrinksPlaceholder
            query={history}
            title="No drinks logged here"
            hint="Your ratings and tasting notes for this pub will show here."
          />
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.gutter },
  gutter: { paddingHorizontal: spacing.gutter },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
});
