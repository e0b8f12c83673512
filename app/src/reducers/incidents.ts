import { createSlice } from '@reduxjs/toolkit';

export const incidentsReducer = createSlice({
  name: 'incidents',
  initialState: {},
  reducers: {},
}).reducer;
