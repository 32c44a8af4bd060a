const INCREMENT_NEW_COUNT = `INSERT INTO item_counts VALUES (new.spaceId, new.status, 1)
  ON CONFLICT DO UPDATE SET itemCount = itemCount + 1`;
const DECREMENT_OLD_COUNT = `UPDATE item_counts SET itemCount = itemCount - 1
  WHERE spaceId = old.spaceId AND status = old.status`;

export const initialSchema: string[] = [
  `CREATE TABLE spaces (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    colorHex TEXT NOT NULL,
    icon TEXT NOT NULL,
    sortOrder INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,

  // The columns after updatedAt are derived, for searching, sorting and the due rule.
  // The app writes them, because SQLite treats no index as covering a generated column.
  `CREATE TABLE items (
    id TEXT PRIMARY KEY,
    spaceId TEXT NOT NULL REFERENCES spaces (id),
    name TEXT NOT NULL,
    photoPath TEXT,
    purchaseDate TEXT,
    memo TEXT NOT NULL,
    status TEXT NOT NULL,
    lastUsedAt TEXT,
    lastReviewedAt TEXT,
    organizedAt TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    nameKey TEXT NOT NULL,
    searchKey TEXT NOT NULL,
    unusedDaysAtReview INTEGER NOT NULL,
    unusedSince TEXT NOT NULL,
    unreviewedSince TEXT NOT NULL
  ) STRICT`,

  // One index per sort. A page merges one sorted range per space and status, so no filter skips
  // entries. The columns after id let a search and the due rule avoid table lookups.
  'CREATE INDEX items_by_creation ON items (spaceId, status, createdAt, id, searchKey)',
  'CREATE INDEX items_by_name ON items (spaceId, status, nameKey, id)',
  'CREATE INDEX items_by_purchase_date ON items (spaceId, status, purchaseDate, id)',
  `CREATE INDEX items_by_last_use
    ON items (spaceId, status, unusedSince, id, unusedDaysAtReview, unreviewedSince)`,

  `CREATE INDEX items_with_cover_photo ON items (spaceId, createdAt, id)
    WHERE photoPath IS NOT NULL AND status <> 'organized'`,
  `CREATE INDEX items_held_long_queue
    ON items (spaceId, unreviewedSince, id, unusedSince)
    WHERE status = 'stored'`,
  `CREATE INDEX items_by_last_review ON items (spaceId, lastReviewedAt)
    WHERE lastReviewedAt IS NOT NULL`,

  // Every list shows a count, and counting rows takes linear time. Only the triggers write here.
  `CREATE TABLE item_counts (
    spaceId TEXT NOT NULL REFERENCES spaces (id) ON DELETE CASCADE,
    status TEXT NOT NULL,
    itemCount INTEGER NOT NULL,
    PRIMARY KEY (spaceId, status)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TRIGGER count_inserted_item AFTER INSERT ON items
    BEGIN ${INCREMENT_NEW_COUNT}; END`,
  `CREATE TRIGGER count_updated_item AFTER UPDATE OF spaceId, status ON items
    BEGIN ${DECREMENT_OLD_COUNT}; ${INCREMENT_NEW_COUNT}; END`,
  `CREATE TRIGGER count_deleted_item AFTER DELETE ON items
    BEGIN ${DECREMENT_OLD_COUNT}; END`,

  `CREATE TABLE status_changes (
    id TEXT PRIMARY KEY,
    itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
    fromStatus TEXT,
    toStatus TEXT NOT NULL,
    changedAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX status_changes_by_item ON status_changes (itemId)',

  `CREATE TABLE item_drafts (
    id TEXT PRIMARY KEY,
    source TEXT NOT NULL,
    spaceId TEXT REFERENCES spaces (id),
    photoPath TEXT,
    formJson TEXT
  ) STRICT`,

  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    theme TEXT NOT NULL,
    accentHex TEXT NOT NULL,
    remindersEnabled INTEGER NOT NULL,
    reminderTime TEXT NOT NULL,
    reviewIntervalDays INTEGER NOT NULL,
    unusedThresholdDays INTEGER NOT NULL,
    lastNotifiedAt TEXT
  ) STRICT`,
];
