import { createSlice } from '@reduxjs/toolkit';

export const regulationsReducer = createSlice({
  name: 'regulations',
  initialState: {},
  reducers: {},
}).reducer;
