import { createSlice } from '@reduxjs/toolkit';

export const basemapReducer = createSlice({
  name: 'basemap',
  initialState: {},
  reducers: {},
}).reducer;
