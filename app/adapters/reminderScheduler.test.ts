import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createReminderScheduler } from './reminderScheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily', DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: async () => ({ status: 'denied', granted: true }),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const BODY = '3 items are waiting for a decision.';
const TAP = {
  actionIdentifier: 'default',
} as Notifications.NotificationResponse;
const library = jest.mocked(Notifications);

function setLastResponse(response: Notifications.NotificationResponse | null) {
  library.getLastNotificationResponse.mockReturnValue(response);
}

function tapNotification() {
  setLastResponse(TAP);
  library.addNotificationResponseReceivedListener.mock.calls.forEach(
    ([listener]) => listener(TAP),
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  setLastResponse(null);
  library.clearLastNotificationResponse.mockImplementation(() =>
    setLastResponse(null),
  );
});

it('shows a notification that arrives in the foreground', async () => {
  createReminderScheduler();
  const [handler] = library.setNotificationHandler.mock.calls[0];

  const behavior = await handler?.handleNotification(TAP.notification);

  expect(behavior).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

it('reports a denial when notifications are off although granted is true', async () => {
  expect(await createReminderScheduler().getPermissionStatus()).toBe('denied');
});

it('returns the status of a permission request', async () => {
  expect(await createReminderScheduler().requestPermission()).toBe('granted');
});

it('creates a channel for a permission request only on Android', async () => {
  await createReminderScheduler().requestPermission();

  expect(library.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

it('schedules a daily notification at timeHHmm', async () => {
  await createReminderScheduler().scheduleDaily('08:05', BODY);

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { body: BODY, sound: true },
    trigger: { type: 'daily', hour: 8, minute: 5, channelId: 'reminders' },
  });
});

it('schedules a single notification at triggerDate', async () => {
  const triggerDate = new Date(2027, 3, 1, 20);

  await createReminderScheduler().scheduleNotification(triggerDate, BODY);

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { body: BODY, sound: true },
    trigger: { type: 'date', date: triggerDate, channelId: 'reminders' },
  });
});

it('cancels every scheduled notification', async () => {
  await createReminderScheduler().cancelAll();

  expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
});

describe('onOpen', () => {
  it('reports a tap while the app runs', () => {
    const listener = jest.fn();
    createReminderScheduler().onOpen(listener);

    tapNotification();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports the tap that launched the app', () => {
    const listener = jest.fn();
    tapNotification();

    createReminderScheduler().onOpen(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not repeat a reported tap to a later subscriber', () => {
    const scheduler = createReminderScheduler();
    const laterListener = jest.fn();
    scheduler.onOpen(jest.fn());
    tapNotification();

    scheduler.onOpen(laterListener);

    expect(laterListener).not.toHaveBeenCalled();
  });
});
