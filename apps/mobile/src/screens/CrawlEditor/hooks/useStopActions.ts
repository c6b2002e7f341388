import { faArrowDown } from '@fortawesome/free-solid-svg-icons/faArrowDown';
import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faRightLeft } from '@fortawesome/free-solid-svg-icons/faRightLeft';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useNavigation } from '@react-navigation/native';

import type { MenuItem } from '../../../components/MenuSheet';
import type { Crawl, StopWithPub } from '../../../domain/crawls/crawl';
import { useCrawlActions } from '../../../hooks/useCrawlActions';

export function useStopActions(crawl: Crawl, stop: StopWithPub) {
  const navigation = useNavigation();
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

  const menuItems: MenuItem[] = [
    { label: 'View pub', icon: faCircleInfo, onPress: openPub },
    { label: 'Swap for another pub', icon: faRightLeft, onPress: swapStop },
  ];
  if (position > 0) {
    menuItems.push({
      label: 'Move up',
      icon: faArrowUp,
      onPress: () => moveStop(position - 1),
    });
  }
  if (position < crawl.stops.length - 1) {
    menuItems.push({
      label: 'Move down',
      icon: faArrowDown,
      onPress: () => moveStop(position + 1),
    });
  }
  menuItems.push({
    label: 'Remove',
    icon: faTrashCan,
    isDestructive: true,
    onPress: removeStop,
  });

  return { menuItems, openPub, swapStop, removeStop };
}
