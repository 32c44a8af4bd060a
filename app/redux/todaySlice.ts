import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CalendarDate } from '@app/domain/calendarDate';

/** The local date. `createStore` preloads it, and `watchDateChanges` keeps it current. */
export const todaySlice = createSlice({
  name: 'today',
  initialState: '' as CalendarDate,
  reducers: {
    setToday: (_state, action: PayloadAction<CalendarDate>) => action.payload,
  },
});

export const { setToday } = todaySlice.actions;
export const selectToday = todaySlice.selectSlice;
