import type { Dataset } from '@app/domain/dataset';
import type { SqlDatabase, SqlStatement } from '@app/services/SqlDatabase';

import {
  buildDisposalCountIncrement,
  loadStoredDisposalCounts,
} from './disposalRepository';
import { buildItemUpsert, loadAllItems } from './itemRepository';
import { buildSpaceUpsert, listSpaces } from './spaceRepository';
import {
  buildStatusChangeUpsert,
  loadAllStatusChanges,
} from './statusChangeRepository';

export function buildDatasetInserts(dataset: Dataset): SqlStatement[] {
  return [
    ...dataset.spaces.map(buildSpaceUpsert),
    ...dataset.items.map(buildItemUpsert),
    ...dataset.statusChanges.map(buildStatusChangeUpsert),
    ...dataset.monthlyDisposalCounts.map(buildDisposalCountIncrement),
  ];
}

/** The result is a consistent snapshot only inside the write queue. */
export async function loadDataset(database: SqlDatabase): Promise<Dataset> {
  return {
    spaces: await listSpaces(database),
    items: await loadAllItems(database),
    statusChanges: await loadAllStatusChanges(database),
    monthlyDisposalCounts: await loadStoredDisposalCounts(database),
  };
}
