import { addDays } from 'date-fns/addDays';

import { createEmitter } from '@dev/stand-ins/createEmitter';

import { getStoredValue, setStoredValue } from './browserStorage';

/** The simulated phone conditions that the control panel sets. */
type DeviceState = {
  dayOffset: number;
  isPermissionDenied: boolean;
  isOffline: boolean;
  hasStorageErrors: boolean;
};

const STORAGE_KEY = 'deviceState';

const changeEmitter = createEmitter();

let deviceState: DeviceState = {
  dayOffset: 0,
  isPermissionDenied: false,
  isOffline: false,
  hasStorageErrors: false,
  ...JSON.parse(getStoredValue(STORAGE_KEY) ?? '{}'),
};

export const subscribeToDeviceState = changeEmitter.subscribe;

export function getDeviceState(): DeviceState {
  return deviceState;
}

export function updateDeviceState(patch: Partial<DeviceState>): void {
  deviceState = { ...deviceState, ...patch };
  setStoredValue(STORAGE_KEY, JSON.stringify(deviceState));
  changeEmitter.emit();
}

export function getDeviceTime(): Date {
  return addDays(new Date(), deviceState.dayOffset);
}
