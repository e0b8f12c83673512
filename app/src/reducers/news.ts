import { createAction, createSlice } from '@reduxjs/toolkit';

export const newsOpened = createAction<string>('news/opened');

export const newsReducer = createSlice({
  name: 'news',
  initialState: {},
  reducers: {},
}).reducer;
