import { faChartSimple } from '@fortawesome/free-solid-svg-icons/faChartSimple';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { AppList } from '../../components/AppList';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { DrinksPlaceholder } from '../../components/DrinksPlaceholder';
import { TabScreen } from '../../components/TabScreen';
import { TextButton } from '../../components/TextButton';
import { DrinkEntryRow } from '../../containers/DrinkEntryRow';
import { ImportOutcomeDialog } from '../../containers/ImportOutcomeDialog';
import {
  buildHistoryItems,
  type HistoryItem,
} from '../../domain/drinks/history';
import { formatUkTime } from '../../domain/ukTime';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useSession } from '../../hooks/useSession';
import { useSettings } from '../../hooks/useSettings';
import { baseApi } from '../../store/baseApi';
import { useListDrinkHistoryInfiniteQuery } from '../../store/drinks/drinksApi';
import { useImportDataMutation } from '../../store/exports/exportsApi';
import { useAppDispatch } from '../../store/hooks';
import { useSyncNowMutation } from '../../store/sync/syncApi';
import { spacing } from '../../theme/metrics';
import { DayHeader } from './components/DayHeader';
import { RepeatChips } from './components/RepeatChips';
import { TodayCard } from './components/TodayCard';

function renderHistoryItem({ item }: { item: HistoryItem }) {
  return (
    <View style={styles.gutter}>
      {item.kind === 'day' ? (
        <DayHeader day={item.day} />
      ) : (
        <DrinkEntryRow
          drink={item.drink}
          pubName={item.drink.pubName}
          timeText={formatUkTime(item.drink.loggedAt)}
        />
      )}
    </View>
  );
}

export function DrinkLogScreen() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const tabBarHeight = useBottomTabBarHeight();
  const { isSignedIn } = useSession();
  const { syncDrinks } = useSettings().settings;
  const [syncNow] = useSyncNowMutation();
  const refreshProps = usePullToRefresh(() => syncNow().unwrap());
  const [importData, importState] = useImportDataMutation();
  const history = useListDrinkHistoryInfiniteQuery();
  const pages = history.isError ? undefined : history.data?.pages;
  const items = useMemo(() => buildHistoryItems(pages ?? []), [pages]);

  // The totals and chips above the history have queries of their own.
  const refetchDrinks = () => dispatch(baseApi.util.invalidateTags(['Drink']));

  return (
    <TabScreen
      title="Drinks"
      headerAction={
        <Chip
          label="Insights"
          icon={faChartSimple}
          onPress={() => navigation.navigate('Insights')}
        />
      }
    >
      <AppList
        data={items}
        keyExtractor={item => item.key}
        getItemType={item => item.kind}
        renderItem={renderHistoryItem}
        // Anchoring to the first row would scroll the totals away when a drink is added above it.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => history.hasNextPage && history.fetchNextPage()}
        refreshControl={
          isSignedIn && syncDrinks ? (
            <RefreshControl {...refreshProps} />
          ) : undefined
        }
        contentContainerStyle={{ paddingBottom: tabBarHeight + spacing.gutter }}
        ListHeaderComponent={
          <>
            <View style={[styles.gutter, styles.summary]}>
              {!history.isError && <TodayCard />}
              <Button
                label="Log a drink"
                icon={faPlus}
                onPress={() => navigation.navigate('DrinkForm')}
              />
            </View>
            {items.length > 0 && <RepeatChips />}
          </>
        }
        ListEmptyComponent={
          <DrinksPlaceholder
            query={{ ...history, refetch: refetchDrinks }}
            title="No drinks logged yet"
            hint="Only you can see your log."
          >
            <TextButton
              label={
                importState.isLoading
                  ? 'Importing…'
                  : 'Import from your old phone'
              }
              isDisabled={importState.isLoading}
              onPress={() => importData()}
            />
          </DrinksPlaceholder>
        }
      />
      <ImportOutcomeDialog importState={importState} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: spacing.gutter },
  summary: {
    gap: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
