import { faArrowDown } from '@fortawesome/free-solid-svg-icons/faArrowDown';
import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faPersonWalking } from '@fortawesome/free-solid-svg-icons/faPersonWalking';
import { faRightLeft } from '@fortawesome/free-solid-svg-icons/faRightLeft';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useNavigation } from '@react-navigation/native';

import type { MenuItem } from '../../../components/MenuSheet';
import {
  isEditable,
  type Crawl,
  type StopWithPub,
} from '../../../domain/crawls/crawl';
import { isPending } from '../../../domain/crawls/stops';
import { useCrawlActions } from '../../../hooks/useCrawlActions';
import type { RootScreenProps } from '../../../navigation/types';

export function useStopActions(crawl: Crawl, stop: StopWithPub) {
  const navigation =
    useNavigation<RootScreenProps<'CrawlEditor'>['navigation']>();
  const { changeCrawl } = useCrawlActions();
  const { id, pub, position } = stop;

  const openPub = () => navigation.navigate('PubDetail', { pubId: pub.id });
  const swapStop = () =>
    navigation.navigate('AddStop', { crawlId: crawl.id, replacedStopId: id });

  function removeStop() {
    changeCrawl(
      crawl.id,
      { type: 'removeStop', stopId: id },
      {
        message: `Removed ${pub.name}`,
        undoAction: { type: 'insertStop', stop },
      },
    );
  }

  function moveStop(newPosition: number) {
    const stopIds = crawl.stops
      .map(other => other.id)
      .filter(otherId => otherId !== id);
    stopIds.splice(newPosition, 0, id);
    changeCrawl(crawl.id, { type: 'reorderStops', stopIds });
  }

  async function setCurrentStop() {
    const changedCrawl = await changeCrawl(
      crawl.id,
      { type: 'setCurrentStop', stopId: id },
      {
        message: `Off to ${pub.name}`,
        undoAction: { type: 'restoreProgress', snapshot: crawl },
      },
    );
    if (changedCrawl) {
      navigation.popTo('CrawlMode', { crawlId: crawl.id });
    }
  }

  const canEdit = isPending(stop) && isEditable(crawl);
  const canBecomeCurrent =
    isPending(stop) &&
    crawl.state === 'active' &&
    position !== crawl.currentIndex;
  const items: (MenuItem & { isAvailable: boolean })[] = [
    {
      label: 'Go here next',
      icon: faPersonWalking,
      isAvailable: canBecomeCurrent,
      onPress: setCurrentStop,
    },
    {
      label: 'View pub',
      icon: faCircleInfo,
      isAvailable: true,
      onPress: openPub,
    },
    {
      label: 'Swap for another pub',
      icon: faRightLeft,
      isAvailable: canEdit,
      onPress: swapStop,
    },
    {
      label: 'Move up',
      icon: faArrowUp,
      isAvailable: canEdit && position > 0,
      onPress: () => moveStop(position - 1),
    },
    {
      label: 'Move down',
      icon: faArrowDown,
      isAvailable: canEdit && position < crawl.stops.length - 1,
      onPress: () => moveStop(position + 1),
    },
    {
      label: 'Remove',
      icon: faTrashCan,
      isDestructive: true,
      isAvailable: canEdit,
      onPress: removeStop,
    },
  ];
  const menuItems = items.filter(item => item.isAvailable);

  return { canEdit, menuItems, openPub, swapStop, removeStop };
}
