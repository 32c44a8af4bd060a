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
    unusedSince TEXT AS (coalesce(lastUsedAt, createdAt)) STORED,
    unreviewedSince TEXT AS (coalesce(lastReviewedAt, createdAt)) STORED
  ) STRICT`,

  // Two indexes per sort: over every space, and within one. The trailing columns
  // let filters skip table lookups.
  'CREATE INDEX items_by_creation ON items (createdAt, id, status, spaceId)',
  'CREATE INDEX items_by_name ON items (nameKey, id, status, spaceId)',
  'CREATE INDEX items_by_purchase_date ON items (purchaseDate, id, status, spaceId)',
  'CREATE INDEX items_by_last_use ON items (unusedSince, id, status, spaceId)',
  'CREATE INDEX space_items_by_creation ON items (spaceId, createdAt, id, status)',
  'CREATE INDEX space_items_by_name ON items (spaceId, nameKey, id, status)',
  'CREATE INDEX space_items_by_purchase_date ON items (spaceId, purchaseDate, id, status)',
  'CREATE INDEX space_items_by_last_use ON items (spaceId, unusedSince, id, status)',

  'CREATE INDEX items_by_space ON items (spaceId, status)',
  `CREATE INDEX items_with_cover_photo ON items (spaceId, createdAt, id)
    WHERE photoPath IS NOT NULL AND status <> 'organized'`,
  `CREATE INDEX items_unused_queue
    ON items (unusedSince, id, unusedDaysAtReview, unreviewedSince, spaceId)
    WHERE status IN ('stored', 'to_organize')`,
  `CREATE INDEX items_held_long_queue
    ON items (unreviewedSince, id, unusedSince, spaceId)
    WHERE status = 'stored'`,
  `CREATE INDEX items_by_last_review ON items (lastReviewedAt, spaceId)
    WHERE lastReviewedAt IS NOT NULL`,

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
