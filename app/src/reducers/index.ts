import { combineReducers } from '@reduxjs/toolkit';
import { basemapReducer } from './basemap';
import { deviceSlice } from './device';
import { downloadsReducer } from './downloads';
import { markersReducer } from './markers';
import { regulationsReducer } from './documents';
import { uploadsSlice } from './uploads';

export const appReducer = combineReducers({
  device: deviceSlice.reducer,
  uploads: uploadsSlice.reducer,
  markers: markersReducer,
  downloads: downloadsReducer,
  regulations: regulationsReducer,
  basemap: basemapReducer,
});

export type AppState = ReturnType<typeof appReducer>;
