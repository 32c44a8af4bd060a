import fc from 'fast-check';

import { SORTS } from '../model/listRules';
import { STATUSES } from '../model/Model';
import { defineCommand } from './defineCommand';

const dayCountArbitrary = fc.constantFrom(1, 2, 3, 30, 90, 180, 3650);

export const settingsCommands = [
  defineCommand('updateSettings', {
    weight: 4,
    inputs: {
      patch: fc.record(
        {
          theme: fc.constantFrom('system', 'light', 'dark'),
          accentHex: fc.constantFrom('#0A776A', '#5352CF'),
          currencyCode: fc.constantFrom('EUR', 'JPY'),
          remindersEnabled: fc.boolean(),
          reminderTime: fc.constantFrom('00:00', '02:30', '23:59'),
          reviewIntervalDays: dayCountArbitrary,
          unusedThresholdDays: dayCountArbitrary,
        },
        { requiredKeys: [] },
      ),
    },
    async run(model, app, { patch }) {
      await app.callEndpoint('updateSettings', patch);
      Object.assign(model.settings, patch);
      model.undoItems = null;
    },
  }),

  defineCommand('openReminder', {
    async run(model, app) {
      await app.callEndpoint('recordReminderState', {
        lastNotifiedAt: model.now,
      });
      model.settings.lastNotifiedAt = model.now;
    },
  }),

  defineCommand('setListOptions', {
    weight: 3,
    inputs: {
      searchText: fc.constantFrom(
        '',
        '',
        '',
        'WOOL',
        'etagere',
        'gift wool',
        '%',
      ),
      status: fc.constantFrom(null, null, null, ...STATUSES),
      sort: fc.constantFrom(...SORTS),
      isGroupedByStatus: fc.boolean(),
    },
    run(model, _app, listOptions) {
      model.listOptions = listOptions;
    },
  }),
];
