import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { UndoRecord } from '@app/db/writes/itemUpdates';

export type UndoState = { record: UndoRecord | null };

const initialState: UndoState = { record: null };

/** Holds one record, for the user's latest action. */
export const undoSlice = createSlice({
  name: 'undo',
  initialState,
  reducers: {
    setUndoRecord: (state, action: PayloadAction<UndoRecord | null>) => {
      state.record = action.payload;
    },
  },
  selectors: {
    selectUndoRecord: state => state.record,
  },
});

export const { setUndoRecord } = undoSlice.actions;
export const { selectUndoRecord } = undoSlice.selectors;
