import {
  combineReducers,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { basemapReducer } from './basemap';
import { deviceSlice } from './device';
import { downloadsReducer } from './downloads';
import { markersReducer } from './markers';
import { documentsReducer } from './documents';
import { uploadsSlice } from './uploads';

export const appReducer = combineReducers({
  device: deviceSlice.reducer,
  uploads: uploadsSlice.reducer,
  markers: markersReducer,
  downloads: downloadsReducer,
  documents: documentsReducer,
  basemap: basemapReducer,
});

export type AppState = ReturnType<typeof appReducer>;
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  AppState,
  undefined,
  UnknownAction
>;
