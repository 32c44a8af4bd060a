import type { PlannedReminder } from '@app/domain/reminderPlan';
import { settingsApi } from '@app/redux/endpoints/settings';
import { loadReminderPlan } from '@app/redux/loadReminderPlan';
import { setReminderPermissionDenied } from '@app/redux/reminderPermissionSlice';
import type { AppDispatch } from '@app/redux/store';
import type { ReminderScheduler } from '@app/services/ReminderScheduler';

/** Without the notification permission, it turns reminders off and returns an empty plan. */
async function loadPermittedPlan(
  dispatch: AppDispatch,
  scheduler: ReminderScheduler,
): Promise<PlannedReminder[]> {
  const plan = await dispatch(loadReminderPlan());
  const permissionStatus = await scheduler.getPermissionStatus();
  if (permissionStatus === 'granted') {
    dispatch(setReminderPermissionDenied(false));
    return plan ?? [];
  }
  if (plan !== null) {
    // After a restore on a new phone it is undetermined, and the switch can still request it.
    dispatch(setReminderPermissionDenied(permissionStatus === 'denied'));
    await dispatch(
      settingsApi.endpoints.recordReminderState.initiate(
        { remindersEnabled: false },
        { track: false },
      ),
    );
  }
  return [];
}

async function applyPlan(
  scheduler: ReminderScheduler,
  plan: PlannedReminder[],
): Promise<void> {
  await scheduler.cancelAll();
  for (const reminder of plan) {
    await (reminder.type === 'daily'
      ? scheduler.scheduleDaily(reminder.timeHHmm, reminder.body)
      : scheduler.scheduleNotification(reminder.triggerDate, reminder.body));
  }
}

/** Returns a function that makes `scheduler` match the database. Its calls must not overlap. */
export function createReminderSync(
  dispatch: AppDispatch,
  scheduler: ReminderScheduler,
): () => Promise<void> {
  // Null while the scheduler's state is unknown: at launch, and after a partly applied plan.
  let appliedPlanJson: string | null = null;
  return async () => {
    const plan = await loadPermittedPlan(dispatch, scheduler);
    const planJson = JSON.stringify(plan);
    if (planJson !== appliedPlanJson) {
      appliedPlanJson = null;
      await applyPlan(scheduler, plan);
      appliedPlanJson = planJson;
    }
  };
}
