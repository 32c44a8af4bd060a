import type { PermissionStatus } from '@app/services/ReminderScheduler';
import { createEmitter } from '@dev/stand-ins/createEmitter';

type ScheduledCall = { body: string; timeHHmm?: string; triggerDate?: Date };

/** Records what is scheduled. Set `permissionStatus` to grant or deny, and call `emitOpen` to tap. */
export function createFakeReminderScheduler() {
  const openEmitter = createEmitter();
  const scheduler = {
    permissionStatus: 'granted' as PermissionStatus,
    scheduledCalls: [] as ScheduledCall[],
    emitOpen: openEmitter.emit,
    /** Set it before the launch to simulate a tap that cold-starts the app. */
    hasLaunchTap: false,
    onOpen(listener: () => void) {
      if (scheduler.hasLaunchTap) {
        scheduler.hasLaunchTap = false;
        listener();
      }
      return openEmitter.subscribe(listener);
    },
    getPermissionStatus: async () => scheduler.permissionStatus,
    requestPermission: async () => scheduler.permissionStatus,
    async scheduleDaily(timeHHmm: string, body: string) {
      scheduler.scheduledCalls.push({ timeHHmm, body });
    },
    async scheduleNotification(triggerDate: Date, body: string) {
      scheduler.scheduledCalls.push({ triggerDate, body });
    },
    async cancelAll() {
      scheduler.scheduledCalls = [];
    },
  };
  return scheduler;
}
