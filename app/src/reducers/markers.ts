import { createSlice } from '@reduxjs/toolkit';

export const markersReducer = createSlice({
  name: 'markers',
  initialState: {},
  reducers: {},
}).reducer;
