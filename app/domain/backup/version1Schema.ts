import { z } from 'zod';

// Users keep version 1 files indefinitely, so this schema is frozen and imports
// no domain rule. A change to the records needs a new version.

const MAX_UNIT_PRICE = 999_999_999_999_000;

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine(
      text =>
        !text.includes('\0') &&
        (text.length <= maxLength || Array.from(text).length <= maxLength),
    );
}

const idSchema = createTextSchema(200).min(1);
const timestampSchema = z.iso.datetime({ precision: 3 });
const colorHexSchema = z.string().regex(/^#[0-9A-F]{6}$/);
const dayCountSchema = z.int().min(1).max(3650);
const statusSchema = z.enum(['stored', 'to_organize', 'keepsake', 'organized']);
const disposalMethodSchema = z.enum([
  'donated',
  'sold',
  'given_away',
  'recycled',
  'thrown_out',
]);
const iconSchema = z.enum([
  'hanger',
  'wardrobe',
  'dresser',
  'bed',
  'sofa',
  'desk',
  'bookshelf',
  'silverware-fork-knife',
  'fridge',
  'bathtub',
  'washing-machine',
  'teddy-bear',
  'garage',
  'tools',
  'bike',
  'car',
  'home',
  'home-roof',
  'office-building',
  'package-variant-closed',
  'warehouse',
  'flower',
  'bag-suitcase',
  'gift',
]);

const spaceSchema = z.object({
  id: idSchema,
  name: createTextSchema(30).min(1),
  colorHex: colorHexSchema,
  icon: iconSchema,
  sortOrder: z.int(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const itemSchema = z.object({
  id: idSchema,
  spaceId: idSchema,
  name: createTextSchema(60).min(1),
  photoPath: z
    .string()
    .regex(/^photos\/[\w-]+\.jpg$/)
    .nullable(),
  purchaseDate: z.iso.date().nullable(),
  memo: createTextSchema(1000),
  status: statusSchema,
  containerName: createTextSchema(60),
  quantity: z.int().min(1).max(99_999),
  unitPrice: z.int().min(0).max(MAX_UNIT_PRICE).nullable(),
  disposalMethod: disposalMethodSchema.nullable(),
  lastUsedAt: timestampSchema.nullable(),
  lastReviewedAt: timestampSchema.nullable(),
  organizedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const statusChangeSchema = z.object({
  id: idSchema,
  itemId: idSchema,
  fromStatus: statusSchema.nullable(),
  toStatus: statusSchema,
  changedAt: timestampSchema,
});

const monthlyDisposalCountSchema = z.object({
  month: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/),
  disposalMethod: disposalMethodSchema.or(z.literal('unspecified')),
  itemCount: z.int().min(0),
});

const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  accentHex: colorHexSchema,
  remindersEnabled: z.boolean(),
  reminderTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  reviewIntervalDays: dayCountSchema,
  unusedThresholdDays: dayCountSchema,
  lastNotifiedAt: z.iso.datetime().nullable(),
  currencyCode: z.string().regex(/^[A-Z]{3}$/),
});

export const version1Schema = z.object({
  format: z.literal('tuckaway-backup'),
  version: z.literal(1),
  createdAt: timestampSchema,
  settings: settingsSchema,
  spaces: z.array(spaceSchema),
  items: z.array(itemSchema),
  statusChanges: z.array(statusChangeSchema),
  monthlyDisposalCounts: z.array(monthlyDisposalCountSchema),
});
