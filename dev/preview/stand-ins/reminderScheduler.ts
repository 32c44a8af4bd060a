import {
  getNextReminderDate,
  parseReminderTime,
} from '@app/domain/reminderTime';
import type {
  PermissionStatus,
  ReminderScheduler,
} from '@app/services/ReminderScheduler';
import { createEmitter } from '@dev/stand-ins/createEmitter';

import {
  getDeviceState,
  getDeviceTime,
  subscribeToDeviceState,
} from '../deviceState';

const POLL_INTERVAL_MS = 1000;

type ScheduledReminder = {
  body: string;
  /** For a repeating reminder, returns its first trigger after `instant`. */
  getTriggerDate(instant: Date): Date;
};

/** Emits the body of each delivered reminder. */
export const deliveryEmitter = createEmitter<string>();

export const openEmitter = createEmitter();

async function getPermissionStatus(): Promise<PermissionStatus> {
  return getDeviceState().isPermissionDenied ? 'denied' : 'granted';
}

export function createReminderScheduler(): ReminderScheduler {
  let reminders: ScheduledReminder[] = [];
  let lastPollTime = getDeviceTime();

  // When the clock jumps past several reminders, only the latest is delivered.
  function deliverReminder(): void {
    const now = getDeviceTime();
    const reminder = reminders.findLast(({ getTriggerDate }) => {
      const triggerDate = getTriggerDate(lastPollTime);
      return lastPollTime < triggerDate && triggerDate <= now;
    });
    lastPollTime = now;
    if (reminder && !getDeviceState().isPermissionDenied) {
      deliveryEmitter.emit(reminder.body);
    }
  }

  setInterval(deliverReminder, POLL_INTERVAL_MS);
  subscribeToDeviceState(deliverReminder);

  return {
    getPermissionStatus,
    requestPermission: getPermissionStatus,
    async scheduleDaily(timeHHmm, body) {
      reminders.push({
        body,
        getTriggerDate: instant =>
          parseReminderTime(timeHHmm, getNextReminderDate(timeHHmm, instant)),
      });
    },
    async scheduleNotification(triggerDate, body) {
      reminders.push({ body, getTriggerDate: () => triggerDate });
    },
    async cancelAll() {
      reminders = [];
    },
    onOpen: openEmitter.subscribe,
  };
}
