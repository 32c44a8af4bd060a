import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { min } from 'date-fns/min';

import { buildItem, CLOSET, getTimestampDaysAgo } from '@test/factories';
import {
  isReminderSwitchOn,
  setReminderSwitch,
  waitForReminderSync,
} from '@test/reminderActions';
import { renderApp } from '@test/renderApp';
import {
  fillField,
  flushUpdates,
  openTab,
  pickDateTime,
  pressButton,
} from '@test/userActions';

const TONIGHT = new Date('2026-06-15T20:00:00Z');

const ONE_DUE_ITEM = {
  items: [buildItem({ createdAt: getTimestampDaysAgo(90) })],
  settings: { remindersEnabled: true },
};

function getFirstTriggerDate({ reminderScheduler }) {
  return min(
    reminderScheduler.scheduledCalls.map(
      ({ triggerDate, timeHHmm }) =>
        triggerDate ?? new Date(`2026-06-15T${timeHHmm}:00Z`),
    ),
  );
}

it('check 7: a reminder time 2 minutes ahead schedules "1 items…", and a tap opens Review', async () => {
  const { services } = await renderApp(ONE_DUE_ITEM);
  await openTab('Settings');

  await pressButton(/^Time of day/);
  await pickDateTime(new Date('2026-06-15T12:02:00Z'));
  await waitForReminderSync();
  await flushUpdates(services.reminderScheduler.emitOpen);

  expect(services.reminderScheduler.scheduledCalls).toEqual([
    { timeHHmm: '12:02', body: '1 items are waiting for a decision.' },
  ]);
  expect(
    screen.getByRole('button', { name: 'Keep: Wool coat' }),
  ).toBeOnTheScreen();
});

it('check 8: with permission denied, the toggle returns to off and a note explains', async () => {
  const { services } = await renderApp();
  services.reminderScheduler.permissionStatus = 'denied';
  await openTab('Settings');

  await setReminderSwitch(true);

  expect(isReminderSwitchOn()).toBe(false);
  expect(screen.getByRole('alert')).toHaveTextContent(
    /^Notifications are off for Tuckaway/,
  );
});

it('first reminds on day 90 when the app is never opened again after adding an item', async () => {
  const { services } = await renderApp({ spaces: [CLOSET] });
  await pressButton(/^Closet/);
  await pressButton('Add item');
  await fillField('Name', 'Wool coat');
  await pressButton('Save');
  await openTab('Settings');

  await setReminderSwitch(true);
  await flushUpdates(services.appLifecycle.emitBackground);
  screen.unmount();

  expect(getFirstTriggerDate(services)).toEqual(addDays(TONIGHT, 90));
});

it('cancels tonight’s reminder when the queue is emptied', async () => {
  const { services } = await renderApp(ONE_DUE_ITEM);
  expect(getFirstTriggerDate(services)).toEqual(TONIGHT);
  await openTab('Review');

  await pressButton('Keep: Wool coat');
  await waitForReminderSync();

  expect(getFirstTriggerDate(services)).toEqual(addDays(TONIGHT, 90));
});
