export { ReminderOffer } from './components/ReminderOffer';
export { ReminderSwitchRow } from './components/ReminderSwitchRow';
export { useReminders } from './hooks/useReminders';
