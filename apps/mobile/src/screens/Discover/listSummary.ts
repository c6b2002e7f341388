import { formatCount, formatInteger } from '../../domain/formatting';
import { MAX_LISTED_PUB_COUNT } from '../../domain/pubs/nearby';
import type { NearbyPubs } from '../../hooks/useNearbyPubs';
import type { DiscoverCenter } from '../../store/pubs/discoverSlice';
import type { DiscoverArea } from './hooks/useDiscoverArea';

function describeCenter(center: DiscoverCenter): string {
  switch (center.kind) {
    case 'position':
      return 'near you';
    case 'place':
      return `near ${center.name}`;
    case 'map':
      return 'in this area';
  }
}

export function getListTitle(
  { center, area }: DiscoverArea,
  { status, pubs, totalCount }: NearbyPubs,
): string {
  const centerText = describeCenter(center);
  if (status !== 'ready' || pubs.length === 0) {
    return `Pubs ${centerText}`;
  }
  if (totalCount <= MAX_LISTED_PUB_COUNT) {
    return `${formatCount(pubs.length, area.includeBars ? 'place' : 'pub')} ${centerText}`;
  }
  return pubs.length < MAX_LISTED_PUB_COUNT
    ? `${pubs.length} of the nearest ${MAX_LISTED_PUB_COUNT}`
    : `Nearest ${MAX_LISTED_PUB_COUNT} of ${formatInteger(totalCount)}`;
}

/** Undefined when distances are from the user, which needs no explanation. */
export function getOriginNote({
  center,
  isOriginUser,
}: DiscoverArea): string | undefined {
  if (isOriginUser) {
    return undefined;
  }
  return `Distances from the centre of ${center.kind === 'place' ? center.name : 'the area'}`;
}
