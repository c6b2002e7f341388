import { sortByDistance, type Coordinate } from '../domain/geo';
import { getSavedPubIds } from '../domain/pubs/marks';
import type { Pub } from '../domain/pubs/pub';
import {
  useGetMarksQuery,
  useListMarkedPubsQuery,
} from '../store/pubs/marksApi';

/** Favourite and Want to visit pubs, nearest to `origin` first. */
export function useSavedPubs(origin: Coordinate | null): Pub[] {
  const { data: marks = {} } = useGetMarksQuery();
  const { data: markedPubs = [] } = useListMarkedPubsQuery();
  const savedPubIds = getSavedPubIds(marks);
  const savedPubs = markedPubs.filter(pub => savedPubIds.has(pub.id));
  return origin ? sortByDistance(savedPubs, origin) : savedPubs;
}
