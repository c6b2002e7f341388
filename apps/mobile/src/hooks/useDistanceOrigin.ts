import type { Coordinate } from '../domain/geo';
import { useAppSelector } from '../store/hooks';
import { selectFix } from '../store/pubs/positionSlice';
import { useSettings } from './useSettings';

interface DistanceOrigin {
  /** The user's position, else their town's centre, else null. */
  origin: Coordinate | null;
  /** Set when `origin` is a town's centre, which the screen must then say. */
  townName: string | null;
}

export function useDistanceOrigin(): DistanceOrigin {
  const fix = useAppSelector(selectFix);
  const { town } = useSettings().settings;
  return fix
    ? { origin: fix, townName: null }
    : { origin: town, townName: town?.name ?? null };
}
