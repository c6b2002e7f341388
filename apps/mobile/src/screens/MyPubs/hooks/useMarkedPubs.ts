import { useMemo } from 'react';

import { sortByDistance, type Coordinate } from '../../../domain/geo';
import type { MarkKind } from '../../../domain/pubs/marks';
import type { Pub } from '../../../domain/pubs/pub';
import {
  useGetMarksQuery,
  useListMarkedPubsQuery,
} from '../../../store/pubs/marksApi';

function sortPubs(pubs: readonly Pub[], origin: Coordinate | null): Pub[] {
  return origin
    ? sortByDistance(pubs, origin)
    : [...pubs].sort((first, second) => first.name.localeCompare(second.name));
}

/** Each list is nearest first, or alphabetical without an `origin`. */
export function useMarkedPubs(origin: Coordinate | null) {
  const marks = useGetMarksQuery();
  const pubs = useListMarkedPubsQuery();

  const pubsByKind = useMemo((): Record<MarkKind, Pub[]> => {
    const sortedPubs = sortPubs(pubs.data ?? [], origin);
    const listPubs = (kind: MarkKind) =>
      sortedPubs.filter(pub => marks.data?.[pub.id]?.[kind]);
    return {
      favourite: listPubs('favourite'),
      visited: listPubs('visited'),
      wantToVisit: listPubs('wantToVisit'),
    };
  }, [marks.data, pubs.data, origin]);

  return {
    pubsByKind,
    isLoading: marks.isLoading || pubs.isLoading,
    hasFailed: marks.isError || pubs.isError,
    refetchPubs: () => {
      marks.refetch();
      pubs.refetch();
    },
  };
}
