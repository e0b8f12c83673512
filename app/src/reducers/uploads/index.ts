import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { accountChanged } from '../device';
import type { Upload, UploadStep } from './types';

export interface Sending {
  uploadId: string;
  step: UploadStep;
}

/** The signed-in account's queue. Its durable copy is kept by `sagas/uploads`. */
export interface UploadsState {
  loaded: boolean;
  /** Oldest first. */
  items: Upload[];
  sending: Sending | null;
  /** Of the step being sent, from 0 to 1. */
  progress: number;
}

const initialState: UploadsState = {
  loaded: false,
  items: [],
  sending: null,
  progress: 0,
};

function merged(items: Upload[], changed: Upload[]): Upload[] {
  const byId = new Map([...items, ...changed].map((item) => [item.id, item]));
  return [...byId.values()].sort((a, b) => a.order - b.order);
}

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    uploadsLoaded: (state, { payload }: PayloadAction<Upload[]>) => {
      state.items = merged(payload, original(state.items));
      state.loaded = true;
    },
    uploadsSaved: (state, { payload }: PayloadAction<Upload[]>) => {
      state.items = merged(original(state.items), payload);
    },
    uploadsRemoved: (state, { payload }: PayloadAction<string[]>) => {
      const removed = new Set(payload);
      state.items = original(state.items).filter(({ id }) => !removed.has(id));
    },
    sendingChanged: (state, { payload }: PayloadAction<Sending | null>) => {
      state.sending = payload;
      state.progress = 0;
    },
    sendingProgressed: (state, { payload }: PayloadAction<number>) => {
      state.progress = payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(accountChanged, () => initialState);
  },
});

export const {
  uploadsLoaded,
  uploadsSaved,
  uploadsRemoved,
  sendingChanged,
  sendingProgressed,
} = uploadsSlice.actions;
