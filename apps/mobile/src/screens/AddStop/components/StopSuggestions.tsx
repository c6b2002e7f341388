import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { Fragment, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { ListHeading } from '../../../components/ListHeading';
import { OsmCredit } from '../../../components/OsmCredit';
import { SkeletonList } from '../../../components/SkeletonList';
import { PubRow } from '../../../containers/PubRow';
import type { CrawlWithPubs, StopWithPub } from '../../../domain/crawls/crawl';
import type { Pub } from '../../../domain/pubs/pub';
import { useStopSuggestions } from '../hooks/useStopSuggestions';

interface StopSuggestionsProps {
  crawl: CrawlWithPubs;
  replacedStop: StopWithPub | undefined;
  onSelectPub: (pub: Pub) => void;
  renderTrailing: (pub: Pub) => ReactNode;
}

export function StopSuggestions({
  crawl,
  replacedStop,
  onSelectPub,
  renderTrailing,
}: StopSuggestionsProps) {
  const { origin, sections, isLoading } = useStopSuggestions(
    crawl,
    replacedStop,
  );

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    >
      {isLoading && <SkeletonList rowCount={3} />}
      {sections.map(({ title, pubs }) => (
        <Fragment key={title}>
          <ListHeading title={title} />
          {pubs.map(pub => (
            <PubRow
              key={pub.id}
              pub={pub}
              origin={origin}
              onPress={onSelectPub}
              trailing={renderTrailing(pub)}
            />
          ))}
        </Fragment>
      ))}
      {sections.length > 0 && <OsmCredit />}
      {sections.length === 0 && !isLoading && (
        <EmptyState
          icon={faMagnifyingGlass}
          title="Search for a pub"
          hint="Try its name and town, like Red Lion York."
        />
      )}
    </ScrollView>
  );
}
