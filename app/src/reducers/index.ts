import { combineReducers } from '@reduxjs/toolkit';
import { basemapReducer } from './basemap';
import { deviceSlice } from './device';
import { downloadsReducer } from './downloads';
import { groundsReducer } from './grounds';
import { incidentsReducer } from './incidents';
import { markersReducer } from './markers';
import { newsReducer } from './news';
import { regulationsReducer } from './regulations';
import { uploadsSlice } from './uploads';

export const appReducer = combineReducers({
  device: deviceSlice.reducer,
  uploads: uploadsSlice.reducer,
  grounds: groundsReducer,
  markers: markersReducer,
  incidents: incidentsReducer,
  downloads: downloadsReducer,
  regulations: regulationsReducer,
  news: newsReducer,
  basemap: basemapReducer,
});

export type AppState = ReturnType<typeof appReducer>;
