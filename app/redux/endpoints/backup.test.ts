import { buildBackupFile, restoreFile } from '@test/backupFiles';
import { buildItem } from '@test/factories';
import { openTestContext } from '@test/testContext';

import { createStore } from '../store';
import { selectUndoRecord, setUndoRecord } from '../undoSlice';
import { backupApi } from './backup';

// The store batches notifications on timers, which would outlive the test.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

it('drops the undo record on a restore', async () => {
  const items = [buildItem()];
  const context = await openTestContext({ items });
  const store = createStore(context);
  store.dispatch(setUndoRecord({ previousItems: items, statusChangeIds: [] }));

  await restoreFile(context, buildBackupFile(), (_context, options) =>
    store
      .dispatch(backupApi.endpoints.restoreBackup.initiate(options))
      .unwrap(),
  );

  expect(selectUndoRecord(store.getState())).toBeNull();
});
