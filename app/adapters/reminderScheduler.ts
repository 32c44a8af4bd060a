import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { ReminderScheduler } from '@app/services/ReminderScheduler';
import type { Unsubscribe } from '@app/services/systemServices';

const CHANNEL_ID = 'reminders';

async function createChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Review reminders',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}

async function scheduleReminder(
  body: string,
  trigger: Notifications.SchedulableNotificationTriggerInput,
): Promise<void> {
  // Restored settings can turn reminders on without a permission request.
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    content: { body, sound: true },
    trigger: { ...trigger, channelId: CHANNEL_ID },
  });
}

function onOpen(listener: () => void): Unsubscribe {
  function reportTap(): void {
    // The library keeps the last tap, which the next subscriber would receive again.
    Notifications.clearLastNotificationResponse();
    listener();
  }

  const subscription =
    Notifications.addNotificationResponseReceivedListener(reportTap);
  // A tap that launches the app precedes every listener.
  if (Notifications.getLastNotificationResponse()) {
    reportTap();
  }
  return () => subscription.remove();
}

export function createReminderScheduler(): ReminderScheduler {
  // Without a handler, the library drops a notification that arrives in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    // On Android, `granted` can be true while notifications are off; `status` covers both.
    getPermissionStatus: async () =>
      (await Notifications.getPermissionsAsync()).status,
    async requestPermission() {
      // Android 13 shows the prompt only once a channel exists.
      await createChannel();
      return (await Notifications.requestPermissionsAsync()).status;
    },
    scheduleDaily: (timeHHmm, body) =>
      scheduleReminder(body, {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        hour: Number(timeHHmm.slice(0, 2)),
        minute: Number(timeHHmm.slice(3)),
      }),
    scheduleNotification: (triggerDate, body) =>
      scheduleReminder(body, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: triggerDate,
      }),
    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),
    onOpen,
  };
}
