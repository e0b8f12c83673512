import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Connectivity } from '../helpers/network/connectivity';

/** At start, at sign-in and at sign-out (null). A slice resets an account's state on it. */
export const accountChanged = createAction<string | null>('accountChanged');

/** The time to try again: a reconnect, a return to the foreground, or the server answering once more. */
export const resumed = createAction('resumed');

export interface DeviceState extends Connectivity {
  accountId: string | null;
  /** The system has run the app in the background, and the user has not opened it since. */
  woken: boolean;
}

const initialState: DeviceState = {
  accountId: null,
  woken: false,
  connected: true,
  wifi: false,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    connectivityChanged: (state, { payload }: PayloadAction<Connectivity>) => ({
      ...state,
      ...payload,
    }),
    wokenChanged: (state, { payload }: PayloadAction<boolean>) => {
      state.woken = payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(accountChanged, (state, { payload }) => {
      state.accountId = payload;
    });
  },
});

export const { connectivityChanged, wokenChanged } = deviceSlice.actions;
