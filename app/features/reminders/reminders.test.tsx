import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getSettings } from '@app/db/repositories/settingsRepository';
import { createPendingPromise } from '@test/createPendingPromise';
import { buildItem, getTimestampDaysAgo, NOW } from '@test/factories';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { isReminderSwitchOn, setReminderSwitch } from '@test/reminderActions';
import { renderApp } from '@test/renderApp';
import {
  fillField,
  flushUpdates,
  openTab,
  pressButton,
} from '@test/userActions';

const DENIED_NOTE = /^Notifications are off for Tuckaway/;
const REMINDERS_ON = {
  items: [buildItem({ createdAt: getTimestampDaysAgo(100) })],
  settings: { remindersEnabled: true },
};

function queryReviewCard() {
  return screen.queryByRole('button', { name: 'Keep: Wool coat' });
}

function changeSystemPermission(services, permissionStatus) {
  services.reminderScheduler.permissionStatus = permissionStatus;
  return flushUpdates(services.appLifecycle.emitForeground);
}

describe('a tap on a reminder', () => {
  it('opens Review from a cold start', async () => {
    const services = createFakeServices();
    services.reminderScheduler.hasLaunchTap = true;

    await renderApp(REMINDERS_ON, services);

    expect(queryReviewCard()).toBeOnTheScreen();
  });

  it('opens Review again after an earlier tap', async () => {
    const { services } = await renderApp(REMINDERS_ON);
    await flushUpdates(services.reminderScheduler.emitOpen);
    await openTab('Settings');

    await flushUpdates(services.reminderScheduler.emitOpen);

    expect(queryReviewCard()).toBeOnTheScreen();
  });

  it('closes an item’s details to show Review', async () => {
    const { services } = await renderApp(REMINDERS_ON);
    await openTab('Review');
    await pressButton(/^Wool coat/);
    expect(queryReviewCard()).not.toBeOnTheScreen();

    await flushUpdates(services.reminderScheduler.emitOpen);

    expect(queryReviewCard()).toBeOnTheScreen();
  });

  it('keeps an open editor and its draft, without a question', async () => {
    const { services } = await renderApp(REMINDERS_ON);
    await pressButton(/^Closet/);
    await pressButton('Add item');
    await fillField('Name', 'Scarf');

    await flushUpdates(services.reminderScheduler.emitOpen);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Scarf');
    expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
  });

  it('shows Review once the open editor is saved', async () => {
    const { services } = await renderApp(REMINDERS_ON);
    await pressButton('Add space');
    await fillField('Name', 'Attic');
    await flushUpdates(services.reminderScheduler.emitOpen);

    await pressButton('Save');

    expect(queryReviewCard()).toBeOnTheScreen();
  });

  it('sets lastNotifiedAt', async () => {
    const { services, database } = await renderApp(REMINDERS_ON);

    await flushUpdates(services.reminderScheduler.emitOpen);

    expect(await getSettings(database)).toMatchObject({ lastNotifiedAt: NOW });
  });

  it('leaves the latest decision undoable', async () => {
    const { services } = await renderApp(REMINDERS_ON);
    await openTab('Review');
    await pressButton('Keep: Wool coat');
    await flushUpdates(services.reminderScheduler.emitOpen);

    await pressButton('Undo');

    expect(queryReviewCard()).toBeOnTheScreen();
  });
});

describe('the switch', () => {
  it.each([true, false])('saves remindersEnabled as %s', async isOn => {
    const { database } = await renderApp({
      settings: { remindersEnabled: !isOn },
    });
    await openTab('Settings');

    await setReminderSwitch(isOn);

    expect(await getSettings(database)).toMatchObject({
      remindersEnabled: isOn,
    });
  });

  it('stays on while the permission prompt is open', async () => {
    const { services } = await renderApp();
    jest
      .spyOn(services.reminderScheduler, 'requestPermission')
      .mockReturnValue(createPendingPromise());
    await openTab('Settings');

    await setReminderSwitch(true);

    expect(isReminderSwitchOn()).toBe(true);
  });

  it('returns to off with a message when the permission request fails', async () => {
    const { services } = await renderApp();
    jest
      .spyOn(services.reminderScheduler, 'requestPermission')
      .mockRejectedValue(new Error('requestPermission failed'));
    await openTab('Settings');

    await setReminderSwitch(true);

    expect(isReminderSwitchOn()).toBe(false);
    expect(screen.getByRole('alert')).toHaveTextContent(
      /couldn’t turn reminders on/,
    );
  });

  it('goes off with the note when a revoked permission is noticed on foreground', async () => {
    const { services } = await renderApp(REMINDERS_ON);

    await changeSystemPermission(services, 'denied');
    await openTab('Settings');

    expect(isReminderSwitchOn()).toBe(false);
    expect(screen.getByText(DENIED_NOTE)).toBeOnTheScreen();
  });

  it('mentions paused apps only on Android', async () => {
    await renderApp(REMINDERS_ON);

    await openTab('Settings');

    expect(screen.queryAllByText(/^Android pauses apps/)).toHaveLength(
      Platform.OS === 'android' ? 1 : 0,
    );
  });
});

describe('the denied permission note', () => {
  async function renderNote() {
    const { services } = await renderApp(REMINDERS_ON);
    await openTab('Settings');
    await changeSystemPermission(services, 'denied');
    return services;
  }

  it('links to the system settings', async () => {
    const services = await renderNote();

    await pressButton('Open phone settings');

    expect(services.systemUi.openAppSettings).toHaveBeenCalledTimes(1);
  });

  it('disappears once the permission is granted', async () => {
    const services = await renderNote();

    await changeSystemPermission(services, 'granted');

    expect(screen.queryByText(DENIED_NOTE)).not.toBeOnTheScreen();
  });
});

describe('the offer on the empty Review screen', () => {
  it('turns reminders on', async () => {
    const { database } = await renderApp({ items: [buildItem()] });
    await openTab('Review');

    await pressButton(/^Turn on reminders/);

    expect(await getSettings(database)).toMatchObject({
      remindersEnabled: true,
    });
    expect(screen.getByRole('alert')).toHaveTextContent(
      /remind you at 8:00 PM/,
    );
  });

  it('is absent while reminders are on', async () => {
    await renderApp({
      items: [buildItem()],
      settings: { remindersEnabled: true },
    });

    await openTab('Review');

    expect(screen.getByText('All caught up.')).toBeOnTheScreen();
    expect(screen.queryByText('Turn on reminders')).not.toBeOnTheScreen();
  });

  it('shows the note when the permission is denied', async () => {
    const { services } = await renderApp({ items: [buildItem()] });
    services.reminderScheduler.permissionStatus = 'denied';
    await openTab('Review');

    await pressButton(/^Turn on reminders/);

    expect(screen.getByText(DENIED_NOTE)).toBeOnTheScreen();
  });
});
