import type { ImportField } from './importEntry';

/** The headers of the export, and the names of the fields in the preview. */
export const FIELD_LABELS: Record<ImportField, string> = {
  name: 'Name',
  spaceName: 'Space',
  containerName: 'Box or shelf',
  status: 'Status',
  quantity: 'Quantity',
  unitPrice: 'Price each',
  purchaseDate: 'Purchase date',
  disposalMethod: 'Where it went',
  organizedAt: 'Organized on',
  lastUsedAt: 'Last used',
  lastReviewedAt: 'Last reviewed',
  createdAt: 'Added on',
  memo: 'Memo',
};

export const IMPORT_FIELDS = Object.keys(FIELD_LABELS) as ImportField[];
