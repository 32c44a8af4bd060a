import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Whether reminders are off because the notification permission was denied. */
export const reminderPermissionSlice = createSlice({
  name: 'isReminderPermissionDenied',
  initialState: false,
  reducers: {
    setReminderPermissionDenied: (_state, action: PayloadAction<boolean>) =>
      action.payload,
  },
});

export const { setReminderPermissionDenied } = reminderPermissionSlice.actions;
export const selectIsReminderPermissionDenied =
  reminderPermissionSlice.selectSlice;
