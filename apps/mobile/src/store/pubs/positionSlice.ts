import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { millisecondsInMinute } from 'date-fns/constants';

import type {
  LocationFailure,
  LocationFix,
  LocationPermission,
  LocationResult,
} from '../../services/location';
import type { AppThunk } from '../types';

const MAX_FIX_AGE_MS = 2 * millisecondsInMinute;

export type PositionFailure = LocationFailure | 'blocked';
type PositionResult = LocationResult | { status: 'blocked' };

interface PositionState {
  /** The latest fix. It is kept in memory only. */
  fix: LocationFix | null;
  /** Why the latest attempt gave no fix. */
  failure: PositionFailure | null;
  isLocating: boolean;
}

const initialState: PositionState = {
  fix: null,
  failure: null,
  isLocating: false,
};

export const positionSlice = createSlice({
  name: 'position',
  initialState,
  reducers: {
    locatingStarted(state) {
      state.isLocating = true;
    },
    positionReceived(state, { payload }: PayloadAction<PositionResult>) {
      state.isLocating = false;
      if (payload.status === 'located') {
        state.fix = payload.fix;
        state.failure = null;
        return;
      }
      // Only a prompt reveals a block; reading a fix reports it as denied.
      const isStillBlocked =
        state.failure === 'blocked' && payload.status === 'denied';
      state.failure = isStillBlocked ? 'blocked' : payload.status;
      const isTransient =
        payload.status === 'timedOut' || payload.status === 'unavailable';
      if (!isTransient) {
        state.fix = null;
      }
    },
  },
  selectors: { selectPosition: state => state, selectFix: state => state.fix },
});

const { locatingStarted } = positionSlice.actions;
export const { positionReceived } = positionSlice.actions;
export const { selectPosition, selectFix } = positionSlice.selectors;

export function isFixStale(fix: LocationFix, now: Date): boolean {
  return now.getTime() - fix.timestampMs > MAX_FIX_AGE_MS;
}

/** Never prompts. */
export function refreshPosition(): AppThunk<Promise<PositionResult>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(locatingStarted());
    const result = await services.location.getFix();
    dispatch(positionReceived(result));
    return result;
  };
}

/** Prompts when the system allows it. */
export function requestLocationPermission(): AppThunk<
  Promise<LocationPermission>
> {
  return async (dispatch, _getState, { services }) => {
    const permission = await services.location.requestPermission();
    if (permission !== 'granted') {
      dispatch(positionReceived({ status: permission }));
    }
    return permission;
  };
}

export function requestPosition(): AppThunk<Promise<PositionResult>> {
  return async dispatch => {
    const permission = await dispatch(requestLocationPermission());
    return permission === 'granted'
      ? dispatch(refreshPosition())
      : { status: permission };
  };
}
