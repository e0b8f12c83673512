import { createSlice } from '@reduxjs/toolkit';

export const downloadsReducer = createSlice({
  name: 'downloads',
  initialState: {},
  reducers: {},
}).reducer;
