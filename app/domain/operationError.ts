import { BackupError, type BackupErrorCode } from './backup/backupError';
import { type FieldErrors, ValidationError } from './validation';

/** A serializable description of a failure. It holds no user text. */
export type OperationError = {
  code:
    | 'validation'
    | 'storage_full'
    | 'corrupt_database'
    | 'newer_database'
    | BackupErrorCode
    | 'unknown';
  fieldErrors: FieldErrors;
  /** For `storage_full`, if the required storage was computed in advance. */
  missingByteCount?: number;
};

export class NewerDatabaseError extends Error {
  constructor(version: number, supportedVersion: number) {
    super(
      `Unsupported user_version ${version}: expected at most ${supportedVersion}`,
    );
    this.name = 'NewerDatabaseError';
  }
}

export class CorruptDatabaseError extends Error {
  constructor(checkResult: string) {
    super(`Invalid quick_check result "${checkResult}": expected "ok"`);
    this.name = 'CorruptDatabaseError';
  }
}

export class InsufficientStorageError extends Error {
  readonly missingByteCount: number;

  constructor(freeByteCount: number, requiredByteCount: number) {
    super(
      `Insufficient freeByteCount ${freeByteCount}: expected at least ${requiredByteCount}`,
    );
    this.name = 'InsufficientStorageError';
    this.missingByteCount = requiredByteCount - freeByteCount;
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
  if (error instanceof CorruptDatabaseError) {
    return 'corrupt_database';
  }
  if (error instanceof BackupError) {
    return error.code;
  }
  if (STORAGE_FULL_PATTERN.test(String(error))) {
    return 'storage_full';
  }
  return CORRUPT_DATABASE_PATTERN.test(String(error))
    ? 'corrupt_database'
    : 'unknown';
}

export function toOperationError(error: unknown): OperationError {
  if (error instanceof InsufficientStorageError) {
    const { missingByteCount } = error;
    return { code: 'storage_full', fieldErrors: {}, missingByteCount };
  }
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
