import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DEBOUNCE_MS } from '@app/features/reminders/watchReminders';

import { advanceTimers, fireAndFlush } from './userActions';

// By label, because Testing Library recognizes the role and the state of only the iOS switch.
function getReminderSwitch() {
  return screen.getByLabelText('Reminders');
}

export function isReminderSwitchOn(): boolean {
  const { props } = getReminderSwitch();
  return Platform.OS === 'android' ? props.on : props.value;
}

export function setReminderSwitch(isOn: boolean) {
  return fireAndFlush(getReminderSwitch(), 'valueChange', isOn);
}

export function waitForReminderSync() {
  return advanceTimers(DEBOUNCE_MS);
}
