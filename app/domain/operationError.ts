import { type FieldErrors, ValidationError } from './validation';

/** A serializable description of a failure. It holds no user text. */
export type OperationError = {
  code:
    | 'validation'
    | 'storage_full'
    | 'corrupt_database'
    | 'newer_database'
    | 'unknown';
  fieldErrors: FieldErrors;
};

export class NewerDatabaseError extends Error {
  constructor(version: number, supportedVersion: number) {
    super(
      `Unsupported user_version ${version}: expected at most ${supportedVersion}`,
    );
    this.name = 'NewerDatabaseError';
  }
}

// The native libraries expose these causes only in the message text.
const STORAGE_FULL_PATTERN =
  /disk is full|ENOSPC|no space left|enough space|out of space/i;
const CORRUPT_DATABASE_PATTERN =
  /not a database|disk image is malformed|malformed database/i;

function getErrorCode(error: unknown): OperationError['code'] {
  if (error instanceof NewerDatabaseError) {
    return 'newer_database';
  }
  if (STORAGE_FULL_PATTERN.test(String(error))) {
    return 'storage_full';
  }
  return CORRUPT_DATABASE_PATTERN.test(String(error))
    ? 'corrupt_database'
    : 'unknown';
}

export function toOperationError(error: unknown): OperationError {
  return error instanceof ValidationError
    ? { code: 'validation', fieldErrors: error.fieldErrors }
    : { code: getErrorCode(error), fieldErrors: {} };
}

/** Returns the field errors of a failed mutation, or null for any other failure. */
export function getFieldErrors(
  error: { code?: string; fieldErrors?: FieldErrors } | undefined,
): FieldErrors | null {
  return error?.code === 'validation' ? (error.fieldErrors ?? null) : null;
}
