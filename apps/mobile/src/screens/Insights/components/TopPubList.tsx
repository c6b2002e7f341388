import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Divider } from '../../../components/Divider';
import { ErrorState } from '../../../components/ErrorState';
import { PubSign } from '../../../components/PubSign/PubSign';
import { SectionHeader } from '../../../components/SectionHeader';
import { Touchable } from '../../../components/Touchable';
import { formatCount } from '../../../domain/formatting';
import { useOpenPub } from '../../../hooks/useOpenPub';
import { useListTopPubsQuery } from '../../../store/drinks/insightsApi';
import { spacing } from '../../../theme/metrics';

export function TopPubList() {
  const openPub = useOpenPub();
  const { data: topPubs, isError, refetch } = useListTopPubsQuery();

  if (isError) {
    return <ErrorState title="Couldn't load your top pubs" onRetry={refetch} />;
  }
  return (
    <View style={styles.list}>
      <SectionHeader
        title="Top pubs"
        subtitle={
          topPubs?.length === 0
            ? 'Add a pub to a drink to see it here.'
            : undefined
        }
      />
      {topPubs?.map((pub, index) => {
        const visitsText = formatCount(pub.visitCount, 'visit');
        return (
          <Fragment key={pub.id}>
            {index > 0 && <Divider />}
            <Touchable
              accessibilityLabel={`${index + 1}. ${pub.name}, ${visitsText}`}
              onPress={() => openPub(pub)}
              style={styles.row}
            >
              <AppText variant="section" color="primaryText" isTabular>
                {index + 1}
              </AppText>
              <PubSign pub={pub} size={40} />
              <AppText variant="row" numberOfLines={2} style={styles.name}>
                {pub.name}
              </AppText>
              <AppText variant="metadata" color="textMuted">
                {visitsText}
              </AppText>
            </Touchable>
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: spacing.sm, marginBottom: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  name: { flex: 1 },
});
