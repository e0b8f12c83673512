import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SavedMap } from '../api/resources/basemap/savedMaps';
import { accountChanged } from './device';

export interface BasemapState {
  saved: SavedMap[];
  /** Rises whenever tiles have come or gone, so that maps draw them again. */
  revision: number;
  /** Grounds whose download is being planned. */
  preparing: string[];
}

const initialState: BasemapState = { saved: [], revision: 0, preparing: [] };

const slice = createSlice({
  name: 'basemap',
  initialState,
  reducers: {
    savedMapsRead(state, { payload }: PayloadAction<SavedMap[]>) {
      state.saved = payload;
      state.revision += 1;
    },
    mapPreparing(state, { payload: groundId }: PayloadAction<string>) {
      state.preparing.push(groundId);
    },
    mapPrepared(state, { payload: groundId }: PayloadAction<string>) {
      state.preparing = state.preparing.filter((id) => id !== groundId);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(accountChanged, () => initialState);
  },
});

export const basemapReducer = slice.reducer;
export const { savedMapsRead, mapPreparing, mapPrepared } = slice.actions;

export function mapDownloadId(groundId: string): string {
  return `basemap-${groundId}`;
}
