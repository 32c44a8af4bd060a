import { toOperationError } from '@app/domain/operationError';
import { api } from '@app/redux/api';

import { loadStoredData } from '../backupFiles';
import { forEachFault } from '../injectFault';
import type { HeadlessApp } from './HeadlessApp';
import { launchSeededApp } from './seededApp';
import { WRITE_CASES, type WriteCase } from './writeCases';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** Replaces each id by the index of its first occurrence, because new ids differ between runs. */
function normalizeIds(value: unknown) {
  const json = JSON.stringify(value);
  const ids = json.match(UUID_PATTERN);
  return JSON.parse(json.replace(UUID_PATTERN, id => `id ${ids.indexOf(id)}`));
}

async function loadRecordsAndFiles(app: HeadlessApp) {
  const context = app.getDataContext();
  const data = await loadStoredData(context);
  // A backup counts as saved even if its date cannot be recorded.
  delete data.settings.lastBackupAt;
  return normalizeIds({
    ...data,
    drafts: await context.database.queryRows('SELECT * FROM item_drafts'),
    documentFiles: app.listFileTexts('/documents'),
    stagingFiles: app.listFileTexts('/cache/staging'),
  });
}

async function writeAndRestart(
  { prepareWrite, runWrite }: WriteCase,
  injectFault = context => context,
) {
  const app = await launchSeededApp();
  const preparedValue = await prepareWrite?.(app);
  const oldData = await loadRecordsAndFiles(app);
  Object.assign(app.getDataContext(), injectFault(app.getDataContext()));

  const [result] = await Promise.allSettled([runWrite(app, preparedValue)]);
  await app.launchApp();

  const data = await loadRecordsAndFiles(app);
  await app.closeApp();
  return { oldData, data, error: result.reason };
}

describe.each(['full disk', 'kill'] as const)('with a %s at any call', kind => {
  it.each(WRITE_CASES)(
    '$title completes, or reports storage_full and changes nothing',
    async writeCase => {
      const { oldData, data: newData } = await writeAndRestart(writeCase);
      const errorCodes = new Set();

      await forEachFault(kind, async injectFault => {
        const { data, error } = await writeAndRestart(writeCase, injectFault);
        // Staging a backup throws an exception, where an endpoint returns an `OperationError`.
        errorCodes.add(error && (error.code ?? toOperationError(error).code));

        expect(data).toEqual(error ? oldData : newData);
      });

      expect(errorCodes).toEqual(new Set(['storage_full', undefined]));
    },
  );
});

it('has a write case for every mutation', () => {
  const mutationNames = Object.keys(api.endpoints).filter(
    name => api.endpoints[name].useMutation,
  );
  const testedNames = WRITE_CASES.map(({ title }) => title.split(' ')[0]);

  expect(new Set(testedNames)).toEqual(new Set(mutationNames));
});
