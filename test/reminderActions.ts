import { screen } from '@testing-library/react-native';

import { DEBOUNCE_MS } from '@app/features/reminders/watchReminders';

import { advanceTimers, fireAndFlush } from './userActions';

export function getReminderSwitch() {
  return screen.getByRole('switch', { name: 'Reminders' });
}

export function setReminderSwitch(isOn: boolean) {
  return fireAndFlush(getReminderSwitch(), 'valueChange', isOn);
}

export function waitForReminderSync() {
  return advanceTimers(DEBOUNCE_MS);
}
