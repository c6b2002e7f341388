import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { useServices } from '../services/ServicesContext';
import { selectIsInForeground } from '../store/deviceSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  isFixStale,
  positionReceived,
  refreshPosition,
  selectPosition,
} from '../store/pubs/positionSlice';
import { useNow } from './useNow';

/** Reads the latest known position without asking for a new one. */
export function usePosition() {
  const position = useAppSelector(selectPosition);
  const now = useNow();
  const { fix } = position;
  const isStale = fix !== null && isFixStale(fix, now);
  return { ...position, isStale };
}

/** Takes one fix whenever the screen gains focus or the app returns to the foreground. Never prompts. */
export function usePositionRefresh() {
  const dispatch = useAppDispatch();
  const isInForeground = useAppSelector(selectIsInForeground);

  useFocusEffect(
    useCallback(() => {
      if (isInForeground) {
        dispatch(refreshPosition());
      }
    }, [dispatch, isInForeground]),
  );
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
