import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createEmitter } from '@dev/stand-ins/createEmitter';
import { createDialogPresenter } from '@dev/stand-ins/dialogs/createDialogPresenter';
import { DummyAdBanner } from '@dev/stand-ins/DummyAdBanner';
import type { MemoryFileStorage } from '@dev/stand-ins/memoryFileStorage';

import { createFakeDataServices } from './createFakeDataServices';
import { createFakeAppLifecycle } from './fakeAppLifecycle';
import { createFakeReminderScheduler } from './fakeReminderScheduler';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

function createFakeNetworkMonitor() {
  const emitter = createEmitter<boolean>();
  let isOnline = true;
  return {
    setOnline(value: boolean) {
      isOnline = value;
      emitter.emit(value);
    },
    onConnectivityChange(listener) {
      listener(isOnline);
      return emitter.subscribe(listener);
    },
  };
}

/** One fake phone. Its files and stored values outlive a render, so it can launch the app again. */
export function createFakeServices(fileStorage?: MemoryFileStorage) {
  const storedValues = new Map();
  return {
    ...createFakeDataServices(fileStorage),
    appLifecycle: createFakeAppLifecycle(),
    dialogPresenter: createDialogPresenter(),
    documentPicker: {
      pickDocument: jest.fn(async () => null),
      saveDocument: jest.fn(async () => 'saved'),
    },
    hapticFeedback: { playSelection: jest.fn(), playImpact: jest.fn() },
    keyValueStorage: {
      getValue: async key => storedValues.get(key) ?? null,
      setValue: async (key, value) => storedValues.set(key, value),
    },
    networkMonitor: createFakeNetworkMonitor(),
    reminderScheduler: createFakeReminderScheduler(),
    shareSheet: { shareText: jest.fn(async () => undefined) },
    systemUi: {
      setTheme: jest.fn(),
      hideLaunchScreen: jest.fn(),
      openAppSettings: jest.fn(),
    },
    AdBanner: DummyAdBanner,
    DateTimePicker: props => <View testID="date-time-picker" {...props} />,
    SafeAreaProvider: props => (
      <SafeAreaProvider initialMetrics={PHONE_METRICS} {...props} />
    ),
  };
}
