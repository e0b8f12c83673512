import { createSlice } from '@reduxjs/toolkit';

export const groundsReducer = createSlice({
  name: 'grounds',
  initialState: {},
  reducers: {},
}).reducer;
