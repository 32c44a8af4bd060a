import type { Dataset } from '@app/domain/dataset';
import type { SqlDatabase, SqlStatement } from '@app/services/SqlDatabase';

import { queryNumber, sql } from '../sql';
import {
  buildDisposalCountIncrement,
  loadStoredDisposalCounts,
} from './disposalRepository';
import { buildItemUpserts, loadAllItems } from './itemRepository';
import { buildSpaceUpsert, listSpaces } from './spaceRepository';
import {
  buildStatusChangeUpserts,
  loadAllStatusChanges,
} from './statusChangeRepository';

export type DatasetCounts = {
  spaceCount: number;
  itemCount: number;
  photoCount: number;
};

/** Deletes every record and draft, and keeps the settings. */
export function buildDatasetDeletes(): SqlStatement[] {
  return [
    sql`DELETE FROM monthly_disposal_counts`,
    sql`DELETE FROM status_changes`,
    sql`DELETE FROM item_drafts`,
    sql`DELETE FROM items`,
    sql`DELETE FROM spaces`,
  ];
}

export function buildDatasetInserts(dataset: Dataset): SqlStatement[] {
  return [
    ...dataset.spaces.map(buildSpaceUpsert),
    ...buildItemUpserts(dataset.items),
    ...buildStatusChangeUpserts(dataset.statusChanges),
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

/** `photoCount` includes the photos of drafts. */
export async function getDatasetCounts(
  database: SqlDatabase,
): Promise<DatasetCounts> {
  return {
    spaceCount: await queryNumber(database, sql`SELECT count(*) FROM spaces`),
    itemCount: await queryNumber(database, sql`SELECT count(*) FROM items`),
    photoCount: await queryNumber(
      database,
      sql`SELECT (SELECT count(photoPath) FROM items)
        + (SELECT count(photoPath) FROM item_drafts) AS photoCount`,
    ),
  };
}
