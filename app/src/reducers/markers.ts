import type { MarkerType } from '@hunting/core/markers';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountChanged } from './device';

/** Shared by the map and the list. It is not stored, so that each start shows every marker. */
export interface MarkerFilter {
  /** None means all. */
  types: MarkerType[];
  overdueOnly: boolean;
}

const initialState: MarkerFilter = { types: [], overdueOnly: false };

const markersSlice = createSlice({
  name: 'markers',
  initialState,
  reducers: {
    markerTypeToggled: (state, { payload }: PayloadAction<MarkerType>) => {
      state.types = state.types.includes(payload)
        ? state.types.filter((type) => type !== payload)
        : [...state.types, payload];
    },
    overdueToggled: (state) => {
      state.overdueOnly = !state.overdueOnly;
    },
    markerFilterCleared: () => initialState,
  },
  extraReducers: (builder) => {
    builder.addCase(accountChanged, () => initialState);
  },
});

export const { markerTypeToggled, overdueToggled, markerFilterCleared } =
  markersSlice.actions;
export const markersReducer = markersSlice.reducer;
