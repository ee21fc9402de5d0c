import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type Upload =
  | { state: 'uploading'; progress: number }
  | { state: 'uploaded'; serverId: string }
  | { state: 'failed'; errorMessage: string };

/** Keyed by the id of an OutgoingAttachment. After a restart, sending uploads the file again. */
const initialState: Record<string, Upload> = {};

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    uploadStarted(state, { payload: id }: PayloadAction<string>) {
      state[id] = { state: 'uploading', progress: 0 };
    },
    uploadUpdated(state, { payload }: PayloadAction<{ id: string; upload: Upload }>) {
      if (state[payload.id]?.state === 'uploading') state[payload.id] = payload.upload;
    },
    uploadsDiscarded(state, { payload: ids }: PayloadAction<string[]>) {
      for (const id of ids) delete state[id];
    },
  },
  selectors: {
    selectUpload: (state, id: string) => state[id],
  },
});

export const { uploadsDiscarded, uploadStarted, uploadUpdated } = uploadsSlice.actions;
export const { selectUpload } = uploadsSlice.selectors;
