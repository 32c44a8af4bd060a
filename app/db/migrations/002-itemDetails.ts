export const itemDetails: string[] = [
  "ALTER TABLE items ADD COLUMN containerName TEXT NOT NULL DEFAULT ''",
  'ALTER TABLE items ADD COLUMN quantity INTEGER NOT NULL DEFAULT 1',
  'ALTER TABLE items ADD COLUMN unitPrice INTEGER',
  'ALTER TABLE items ADD COLUMN disposalMethod TEXT',
  'ALTER TABLE settings ADD COLUMN currencyCode TEXT',

  `CREATE INDEX items_by_container ON items (spaceId, containerName, status, createdAt, id)
    WHERE containerName <> ''`,
  `CREATE INDEX items_with_price ON items (spaceId, status, unitPrice, quantity)
    WHERE unitPrice IS NOT NULL`,
  `CREATE INDEX items_by_disposal ON items (disposalMethod, organizedAt)
    WHERE organizedAt IS NOT NULL`,

  `CREATE TABLE monthly_disposal_counts (
    month TEXT NOT NULL,
    disposalMethod TEXT NOT NULL,
    itemCount INTEGER NOT NULL,
    PRIMARY KEY (month, disposalMethod)
  ) STRICT`,
];
