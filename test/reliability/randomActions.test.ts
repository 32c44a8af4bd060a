import fc from 'fast-check';

import { setTimeZone } from '../setTimeZone';
import {
  boundaryArbitrary,
  clockCommands,
  getBoundaryTimestamp,
  TIME_ZONES,
} from './commands/clockCommands';
import { draftCommands } from './commands/draftCommands';
import { itemCommands } from './commands/itemCommands';
import { settingsCommands } from './commands/settingsCommands';
import { spaceCommands } from './commands/spaceCommands';
import { importNewItems, transferCommands } from './commands/transferCommands';
import { updateCommands } from './commands/updateCommands';
import { expectAppToMatchModel } from './expectAppToMatchModel';
import { HeadlessApp } from './HeadlessApp';
import { createModel } from './model/Model';

const SEED = Number(process.env.MODEL_SEED ?? 1);
const RUN_COUNT_PER_ZONE = Number(process.env.MODEL_RUN_COUNT ?? 1);
const TIMEOUT_PER_RUN_MS = 120_000;

const commandArbitrary = fc.oneof(
  ...spaceCommands,
  ...itemCommands,
  ...draftCommands,
  ...updateCommands,
  ...settingsCommands,
  ...transferCommands,
  ...clockCommands,
);

async function runCommands(timeZone: string, now: string, commands) {
  setTimeZone(timeZone);
  jest.setSystemTime(new Date(now));
  const model = createModel(now, timeZone);
  const app = new HeadlessApp();
  await app.launchApp();
  try {
    await expectAppToMatchModel(app, model);
    await fc.asyncModelRun(() => ({ model, real: app }), commands);
  } finally {
    await app.closeApp();
  }
}

it.each(TIME_ZONES)(
  'agrees with the model after each random action, starting in %s',
  timeZone =>
    fc.assert(
      fc.asyncProperty(
        boundaryArbitrary,
        // Most commands need an item, so each sequence starts by adding some.
        importNewItems.arbitrary,
        fc.commands([commandArbitrary], { maxCommands: 100, size: 'max' }),
        (boundary, firstCommand, otherCommands) =>
          runCommands(timeZone, getBoundaryTimestamp(timeZone, boundary), [
            firstCommand,
            ...otherCommands,
          ]),
      ),
      {
        seed: SEED * TIME_ZONES.length + TIME_ZONES.indexOf(timeZone),
        numRuns: RUN_COUNT_PER_ZONE,
        unbiased: true,
        includeErrorInReport: true,
      },
    ),
  RUN_COUNT_PER_ZONE * TIMEOUT_PER_RUN_MS,
);
