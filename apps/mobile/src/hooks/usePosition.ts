import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';

import { useServices } from '../services/ServicesContext';
import { selectIsInForeground } from '../store/deviceSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  positionReceived,
  refreshPosition,
  selectPosition,
} from '../store/pubs/positionSlice';
import { useNow } from './useNow';

const MAX_FIX_AGE_MS = 2 * millisecondsInMinute;

/** Reads the latest known position without asking for a new one. */
export function usePosition() {
  const position = useAppSelector(selectPosition);
  const now = useNow();
  const { fix } = position;
  const isStale =
    fix !== null && now.getTime() - fix.timestampMs > MAX_FIX_AGE_MS;
  return { ...position, isStale };
}

/** Takes one fix on mount and on each return to the foreground. Never prompts. */
export function usePositionRefresh() {
  const dispatch = useAppDispatch();
  const isInForeground = useAppSelector(selectIsInForeground);

  useEffect(() => {
    if (isInForeground) {
      dispatch(refreshPosition());
    }
  }, [dispatch, isInForeground]);
}

/** Follows the user while mounted and in the foreground. Never prompts. */
export function usePositionWatch() {
  const dispatch = useAppDispatch();
  const { location } = useServices();
  const isInForeground = useAppSelector(selectIsInForeground);
  const { failure } = useAppSelector(selectPosition);
  const canWatch =
    failure !== 'denied' && failure !== 'blocked' && failure !== 'switchedOff';
  usePositionRefresh();

  useEffect(() => {
    if (!isInForeground || !canWatch) {
      return undefined;
    }
    return location.watchFixes(result => dispatch(positionReceived(result)));
  }, [canWatch, dispatch, isInForeground, location]);
}
