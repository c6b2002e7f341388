import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCirclePlus } from '@fortawesome/free-solid-svg-icons/faCirclePlus';
import { faRightLeft } from '@fortawesome/free-solid-svg-icons/faRightLeft';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { Icon } from '../../components/Icon';
import { StackScreen } from '../../components/StackScreen';
import { CrawlLoader } from '../../containers/CrawlLoader';
import { PubSearch } from '../../containers/PubSearch';
import {
  findStop,
  hasPub,
  type CrawlWithPubs,
  type StopWithPub,
} from '../../domain/crawls/crawl';
import type { Pub } from '../../domain/pubs/pub';
import { useCrawlActions } from '../../hooks/useCrawlActions';
import type { RootScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { StopSuggestions } from './components/StopSuggestions';

interface AddStopProps {
  crawl: CrawlWithPubs;
  replacedStopId: string | undefined;
}

function AddStop({ crawl, replacedStopId }: AddStopProps) {
  const { haptics } = useServices();
  const navigation = useNavigation();
  const { changeCrawl } = useCrawlActions();
  // Kept after the swap, so that the screen does not change while it closes.
  const [replacedStop] = useState(() =>
    findStop(crawl, replacedStopId ?? null),
  );
  const referenceStop = replacedStop ?? crawl.stops.at(-1);

  async function addPub(pub: Pub) {
    const stop = { id: createUuid(), pubId: pub.id };
    const changedCrawl = await changeCrawl(
      crawl.id,
      { type: 'addStop', stop },
      {
        message: `Added ${pub.name} as stop ${crawl.stops.length + 1}`,
        undoAction: { type: 'removeStop', stopId: stop.id },
      },
    );
    if (changedCrawl) {
      haptics.playFeedback('selection');
    }
  }

  async function swapPub(oldStop: StopWithPub, pub: Pub) {
    const stop = { id: createUuid(), pubId: pub.id };
    const changedCrawl = await changeCrawl(
      crawl.id,
      { type: 'replaceStop', stopId: oldStop.id, stop },
      {
        message: `Swapped for ${pub.name}`,
        undoAction: { type: 'replaceStop', stopId: stop.id, stop: oldStop },
      },
    );
    if (changedCrawl) {
      navigation.goBack();
    }
  }

  const selectPub = (pub: Pub) =>
    replacedStop ? swapPub(replacedStop, pub) : addPub(pub);

  function renderTrailing(pub: Pub) {
    return hasPub(crawl, pub.id) ? (
      <Icon icon={faCircleCheck} size={22} color="successText" />
    ) : (
      <Icon
        icon={replacedStop ? faRightLeft : faCirclePlus}
        size={replacedStop ? 16 : 22}
        color="primaryText"
      />
    );
  }

  return (
    <StackScreen
      title={replacedStop ? 'Swap stop' : 'Add stop'}
      backLabel={replacedStop ? 'Cancel' : 'Done'}
    >
      <PubSearch
        // Clears the query after each addition.
        key={crawl.stops.length}
        autoFocus={false}
        nearTo={referenceStop?.pub}
        onSelectPub={selectPub}
        renderTrailing={renderTrailing}
      >
        <StopSuggestions
          crawl={crawl}
          replacedStop={replacedStop}
          onSelectPub={selectPub}
          renderTrailing={renderTrailing}
        />
      </PubSearch>
    </StackScreen>
  );
}

export function AddStopScreen({ route }: RootScreenProps<'AddStop'>) {
  const { crawlId, replacedStopId } = route.params;
  return (
    <CrawlLoader
      crawlId={crawlId}
      renderCrawl={crawl => (
        <AddStop crawl={crawl} replacedStopId={replacedStopId} />
      )}
    />
  );
}
