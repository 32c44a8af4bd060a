import type { Unsubscribe } from './systemServices';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export type ReminderScheduler = {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  scheduleDaily(timeHHmm: string, body: string): Promise<void>;
  scheduleNotification(triggerDate: Date, body: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Reports each tap on a reminder once, including the tap that launched the app. */
  onOpen(listener: () => void): Unsubscribe;
};
