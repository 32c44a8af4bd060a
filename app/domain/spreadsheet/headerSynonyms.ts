import type { ImportField } from './importEntry';

/** What a column's cells mean, where its field alone does not say. */
export type ColumnKind =
  | 'tuckaway_id'
  /** The item's `updatedAt` when it was exported. */
  | 'updated_at'
  /** Memo text that needs no label. */
  | 'notes'
  /** "Garage / Shelf 2": a space, then containers. */
  | 'location_path'
  | 'collection_number'
  | 'row_id'
  /** The `row_id` of the row that contains this one. */
  | 'parent_row_id'
  /** Any value but "item" marks a location row. */
  | 'row_type'
  /** A value with "/location/" marks a location row. */
  | 'row_url'
  /** Any value means that the item was sold. */
  | 'sale';

export type HeaderRule = {
  /** Null leaves the column out. */
  field: ImportField | null;
  kind?: ColumnKind;
  /** Comma-separated, best match first. Case, digits and punctuation are ignored. */
  synonyms: string;
  /** Comma-separated headers that the file must also have. */
  requires?: string;
};

/** The first matching rule wins. A column that matches none goes into the memo. */
export const HEADER_RULES: HeaderRule[] = [
  { field: null, kind: 'tuckaway_id', synonyms: 'tuckaway id' },
  {
    field: 'name',
    synonyms:
      'item name, entry name, HB.name, name, item, items, title, product name, product, article, thing, object, item description, description',
  },
  {
    field: 'spaceName',
    synonyms:
      'space, space name, room, room name, room/area, room/location, primary folder, main folder, area',
  },
  {
    field: 'spaceName',
    kind: 'location_path',
    synonyms: 'HB.location, location, storage location, folder, place, where',
  },
  {
    field: 'spaceName',
    kind: 'collection_number',
    synonyms: 'collection ref. no.',
  },
  {
    field: 'containerName',
    kind: 'parent_row_id',
    synonyms: 'container id',
    requires: 'id, collection ref. no.',
  },
  {
    field: 'containerName',
    synonyms:
      'box or shelf, container, containers, box, box #, box number, shelf, bin, drawer, subfolder level, location',
  },
  { field: 'status', synonyms: 'status, decision' },
  { field: 'quantity', synonyms: 'quantity, HB.quantity, qty, count, pieces' },
  {
    field: 'unitPrice',
    synonyms:
      'price each, unit price, purchase price, HB.purchase_price, price paid, price, unit cost, cost, paid',
  },
  {
    field: 'purchaseDate',
    synonyms:
      'purchase date, HB.purchase_date, HB.purchase_time, date purchased, date of purchase, purchased, purchased on, date bought, bought, bought on, date acquired, acquired, date',
  },
  { field: 'disposalMethod', synonyms: 'where it went, disposal method' },
  { field: 'organizedAt', synonyms: 'organized on, date organized' },
  {
    field: 'organizedAt',
    kind: 'sale',
    synonyms: 'HB.sold_date, HB.sold_time, sold date, date sold',
  },
  { field: 'lastUsedAt', synonyms: 'last used, last worn' },
  { field: 'lastReviewedAt', synonyms: 'last reviewed' },
  { field: 'createdAt', synonyms: 'added on, date added, created at' },
  {
    field: 'memo',
    kind: 'notes',
    synonyms:
      'memo, notes, note, HB.notes, description, item description, HB.description, comments, comment, remarks, details',
  },
  { field: 'memo', kind: 'sale', synonyms: 'HB.sold_to, sold to' },
  { field: null, kind: 'row_id', synonyms: 'id' },
  { field: null, kind: 'row_url', synonyms: 'HB.url' },
  {
    field: null,
    kind: 'row_type',
    synonyms: 'entry type',
    requires: 'entry name',
  },
  {
    field: null,
    kind: 'row_type',
    synonyms: 'type',
    requires: 'property, containers',
  },
  { field: null, synonyms: 'depth', requires: 'property, containers' },
  { field: null, kind: 'updated_at', synonyms: 'last edited in tuckaway' },
  {
    field: null,
    synonyms:
      'tuckaway photo, uuid, SID, sortly id, HB.import_ref, HB.parent_import_ref, HB.asset_id, icon name, icon color, always show in collection, EPC tag URI, RFID tag EPC memory bank contents',
  },
];
