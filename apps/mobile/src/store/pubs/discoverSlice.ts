import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Coordinate } from '../../domain/geo';
import type { PubFilter } from '../../domain/pubs/filters';
import type { Place } from '../../domain/pubs/pub';
import { settingsChanged } from '../settingsSlice';

export type DiscoverCenter = Coordinate &
  (
    | { kind: 'position' }
    | { kind: 'place'; name: string }
    | { kind: 'map'; zoom: number }
  );

interface DiscoverState {
  /** Null follows the user's position, or their town when there is none. */
  chosenCenter: DiscoverCenter | null;
  /** Counts the user's choices of centre, so that repeating one moves the map back. */
  centerRevision: number;
  /** Null follows the default radius in the settings. */
  chosenRadiusM: number | null;
  filters: PubFilter[];
  includeBars: boolean;
}

const initialState: DiscoverState = {
  chosenCenter: null,
  centerRevision: 0,
  chosenRadiusM: null,
  filters: [],
  includeBars: false,
};

export const discoverSlice = createSlice({
  name: 'discover',
  initialState,
  reducers: {
    placeChosen(state, { payload }: PayloadAction<Place>) {
      state.chosenCenter = { kind: 'place', ...payload };
      state.centerRevision += 1;
    },
    mapAreaChosen(
      state,
      { payload }: PayloadAction<{ center: Coordinate; zoom: number }>,
    ) {
      state.chosenCenter = {
        kind: 'map',
        ...payload.center,
        zoom: payload.zoom,
      };
      state.centerRevision += 1;
    },
    centerReset(state) {
      state.chosenCenter = null;
      state.centerRevision += 1;
    },
    radiusChosen(state, { payload }: PayloadAction<number>) {
      state.chosenRadiusM = payload;
    },
    filtersChanged(state, { payload }: PayloadAction<PubFilter[]>) {
      state.filters = payload;
    },
    barsToggled(state) {
      state.includeBars = !state.includeBars;
    },
  },
  extraReducers: builder => {
    builder.addCase(settingsChanged, (state, { payload }) => {
      if (payload.radiusM !== undefined) {
        state.chosenRadiusM = null;
      }
    });
  },
  selectors: { selectDiscover: state => state },
});

export const {
  placeChosen,
  mapAreaChosen,
  centerReset,
  radiusChosen,
  filtersChanged,
  barsToggled,
} = discoverSlice.actions;
export const { selectDiscover } = discoverSlice.selectors;
