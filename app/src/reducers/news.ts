import { createAction } from '@reduxjs/toolkit';

export const newsOpened = createAction<string>('news/opened');
