import { z } from 'zod';

import type { Timestamp } from '../calendarDate';
import type { Dataset } from '../dataset';
import type { Settings } from '../settings';
import { BackupError } from './backupError';
import { assertDatasetIntegrity } from './datasetIntegrity';
import { version1Schema } from './version1Schema';

export const MAX_BACKUP_ITEM_COUNT = 100_000;

const FORMAT_NAME = 'tuckaway-backup';
const FORMAT_VERSION = 1;

export type BackupDocument = z.infer<typeof version1Schema>;

/** The fields that every version has. */
const headerSchema = z.looseObject({
  format: z.literal(FORMAT_NAME),
  version: z.int(),
});

function validateHeader(value: unknown): void {
  const { data: header } = headerSchema.safeParse(value);
  if (!header) {
    throw new BackupError(
      'foreign_archive',
      `Invalid header: expected format "${FORMAT_NAME}" and an integer version`,
    );
  }
  const { version, items } = header;
  if (version > FORMAT_VERSION) {
    throw new BackupError(
      'newer_format',
      `Unsupported version ${version}: expected at most ${FORMAT_VERSION}`,
    );
  }
  if (Array.isArray(items) && items.length > MAX_BACKUP_ITEM_COUNT) {
    throw new BackupError(
      'too_many_items',
      `Invalid items.length ${items.length}: expected at most ${MAX_BACKUP_ITEM_COUNT}`,
    );
  }
}

function validateDocument(value: unknown): BackupDocument {
  validateHeader(value);
  const result = version1Schema.safeParse(value);
  if (!result.success) {
    const [issue] = result.error.issues;
    const isUnsafePath =
      issue?.code === 'invalid_format' && issue.path.at(-1) === 'photoPath';
    throw new BackupError(
      isUnsafePath ? 'unsafe_path' : 'invalid_document',
      `Invalid value at ${issue?.path.join('.')}`,
    );
  }
  assertDatasetIntegrity(result.data);
  return result.data;
}

/** Applies the validation of a restore, so the app writes no document that it would refuse. */
export function createBackupDocument(
  dataset: Dataset,
  settings: Settings,
  createdAt: Timestamp,
): BackupDocument {
  return validateDocument({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    createdAt,
    settings,
    ...dataset,
  } satisfies BackupDocument);
}

function parseJson(json: string): unknown {
  try {
    // trimStart removes the byte order mark that some text editors add.
    return JSON.parse(json.trimStart());
  } catch {
    throw new BackupError('invalid_document', 'Invalid JSON syntax');
  }
}

/** Returns the validated document, or throws a `BackupError`. */
export function parseBackupDocument(json: string): BackupDocument {
  return validateDocument(parseJson(json));
}
