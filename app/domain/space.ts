import { z } from 'zod';

import type { Timestamp } from './calendarDate';
import type { StatusCounts } from './status';
import { foldCase } from './text';
import { createTextSchema, parseFields } from './validation';

export const MAX_SPACE_NAME_LENGTH = 30;

/** Material Design icon names. They are stored, so none may be removed. */
export const SPACE_ICONS = [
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
] as const;

export type SpaceIconName = (typeof SPACE_ICONS)[number];

export const colorHexSchema = z.string().regex(/^#[0-9A-F]{6}$/);

export const spaceFieldsSchema = z.object({
  name: createTextSchema(MAX_SPACE_NAME_LENGTH).min(1, 'required'),
  colorHex: colorHexSchema,
  icon: z.enum(SPACE_ICONS),
});

/** The fields of a space that the user edits. */
export type SpaceFields = z.infer<typeof spaceFieldsSchema>;

export type Space = SpaceFields & {
  id: string;
  sortOrder: number;
  createdAt: Timestamp;
  updatedAt: Timestamp;
};

export type SpaceSummary = Space & {
  statusCounts: StatusCounts;
  coverPhotoPaths: string[];
};

/** Returns the sanitized `fields`, or throws a `ValidationError`. */
export function validateSpaceFields(
  fields: SpaceFields,
  otherSpaces: Space[],
): SpaceFields {
  const usedNames = new Set(otherSpaces.map(space => foldCase(space.name)));
  const uniqueName = spaceFieldsSchema.shape.name.refine(
    name => !usedNames.has(foldCase(name)),
    'duplicate_name',
  );
  return parseFields(spaceFieldsSchema.extend({ name: uniqueName }), fields);
}

/** Creates a space that sorts after `lastSpace`. */
export function createSpace(
  id: string,
  fields: SpaceFields,
  lastSpace: Space | undefined,
  now: Timestamp,
): Space {
  const sortOrder = lastSpace ? lastSpace.sortOrder + 1 : 0;
  return { ...fields, id, sortOrder, createdAt: now, updatedAt: now };
}
