import type { ReminderScheduler } from '@app/services/ReminderScheduler';

// Not implemented yet.
export function createReminderScheduler(): ReminderScheduler {
  return {} as ReminderScheduler;
}
