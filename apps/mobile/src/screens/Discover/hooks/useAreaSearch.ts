import { useState } from 'react';

import { calculateDistanceM, type Area } from '../../../domain/geo';
import type { MapRegion } from '../../../services/map';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  mapAreaChosen,
  selectDiscover,
} from '../../../store/pubs/discoverSlice';

/** A shorter pan, as a fraction of the radius, would list much the same pubs. */
const MIN_PAN_FRACTION = 0.2;

/** `searchPannedArea` is null until the user pans away, and again once a centre is chosen. */
export function useAreaSearch(area: Area | null) {
  const dispatch = useAppDispatch();
  const { centerRevision } = useAppSelector(selectDiscover);
  const [pan, setPan] = useState<MapRegion & { centerRevision: number }>();

  const hasPanned = pan?.centerRevision === centerRevision;
  const isPannedAway =
    hasPanned &&
    area !== null &&
    calculateDistanceM(area, pan.center) > area.radiusM * MIN_PAN_FRACTION;

  function handleRegionChange(region: MapRegion, isUserGesture: boolean) {
    if (isUserGesture || hasPanned) {
      setPan({ ...region, centerRevision });
    }
  }

  return {
    handleRegionChange,
    searchPannedArea: isPannedAway ? () => dispatch(mapAreaChosen(pan)) : null,
  };
}
