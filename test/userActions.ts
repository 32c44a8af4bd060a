import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { recordEvent } from './tapCounter';

// Each pass lets one round of queries resolve and renders the result, which can start more queries.
const FLUSH_PASS_COUNT = 5;
const FLUSH_PASS_MS = 40;

/** Runs `action`, if given, then the promises, short timers and renders that follow from it. */
export async function flushUpdates(action?: () => unknown) {
  await act(async () => action?.());
  for (let passIndex = 0; passIndex < FLUSH_PASS_COUNT; passIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(FLUSH_PASS_MS));
  }
}

/** Advances the timers. The fake clock moves only through `clock.setNow`. */
export function advanceTimers(milliseconds: number) {
  return flushUpdates(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export function fireAndFlush(element, eventName: string, ...eventArguments) {
  recordEvent(eventName);
  fireEvent(element, eventName, ...eventArguments);
  return flushUpdates();
}

export function pressButton(name: string | RegExp) {
  return fireAndFlush(screen.getByRole('button', { name }), 'press');
}

export function longPressButton(name: string | RegExp) {
  return fireAndFlush(screen.getByRole('button', { name }), 'longPress');
}

export function pressCheckbox(name: string | RegExp) {
  return fireAndFlush(screen.getByRole('checkbox', { name }), 'press');
}

export function pressRadio(name: string | RegExp) {
  return fireAndFlush(screen.getByRole('radio', { name }), 'press');
}

export function fillField(label: string, text: string) {
  return fireAndFlush(screen.getByLabelText(label), 'changeText', text);
}

export type TabLabel = 'Spaces' | 'Items' | 'Review' | 'Stats' | 'Settings';

/** By test id, because the role of a tab differs between iOS and Android. */
export function openTab(label: TabLabel) {
  return fireAndFlush(screen.getByTestId(`tab-${label}`), 'press');
}

/** Picks `value` in the open date or time picker. */
export function pickDateTime(value: Date) {
  return fireAndFlush(screen.getByTestId('date-time-picker'), 'change', value);
}

export function pressAndroidBackButton() {
  return flushUpdates(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

export async function discardChanges() {
  await pressButton('Cancel');
  await pressButton('Discard');
}

/** Starts on the Spaces tab. */
export async function openSpaceEditor(spaceName: string) {
  await pressButton(new RegExp(`^${spaceName}`));
  await pressButton('More');
  await pressButton('Edit space');
}

export async function openBackupScreen() {
  await openTab('Settings');
  await pressButton(/^Backup & Restore/);
}
