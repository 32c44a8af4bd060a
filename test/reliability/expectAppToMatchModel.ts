import { loadDataset } from '@app/db/repositories/datasetRepository';

import type { HeadlessApp } from './HeadlessApp';
import {
  listExpectedPhotoTexts,
  listExpectedQueries,
} from './model/expectedQueries';
import type { Model } from './model/Model';

/** Adds the file's content beside each photo path, because the model knows photos by content. */
function addPhotoTexts(app: HeadlessApp, results: unknown[]) {
  const readPhoto = photoPath =>
    photoPath && app.readFileText(`/documents/${photoPath}`);
  return JSON.parse(JSON.stringify(results), (_key, value) => {
    if (value?.photoPath !== undefined) {
      value.photoText = readPhoto(value.photoPath);
    }
    if (value?.coverPhotoPaths) {
      value.coverPhotoTexts = value.coverPhotoPaths.map(readPhoto);
    }
    return value;
  });
}

async function expectQueriesToMatch(app: HeadlessApp, model: Model) {
  const queries = listExpectedQueries(model);
  const results = addPhotoTexts(app, await app.readSubscribedQueries(queries));
  const actualByQuery = {};
  const expectedByQuery = {};
  queries.forEach(([endpointName, argument, expectedResult], index) => {
    const key = `${endpointName}(${JSON.stringify(argument)})`;
    actualByQuery[key] = results[index];
    expectedByQuery[key] = expectedResult;
  });

  expect(actualByQuery).toMatchObject(expectedByQuery);
}

async function expectStoredItemsToMatch(app: HeadlessApp, model: Model) {
  const { items, statusChanges } = await loadDataset(
    app.getDataContext().database,
  );
  const itemsWithHistory = items.map(item => ({
    ...item,
    history: statusChanges.filter(({ itemId }) => itemId === item.id).reverse(),
  }));

  expect(addPhotoTexts(app, itemsWithHistory)).toMatchObject(model.items);
}

export async function expectAppToMatchModel(app: HeadlessApp, model: Model) {
  await expectQueriesToMatch(app, model);
  await expectStoredItemsToMatch(app, model);
  expect(app.listFileTexts()).toEqual(listExpectedPhotoTexts(model));
  expect(app.services.crashReporter.captureException).not.toHaveBeenCalled();
}
