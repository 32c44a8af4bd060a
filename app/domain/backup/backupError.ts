export type BackupErrorCode =
  | 'unreadable_archive'
  | 'foreign_archive'
  | 'newer_format'
  | 'unsafe_path'
  | 'too_many_items'
  | 'oversized_document'
  | 'invalid_document';

/** A file or a dataset that the backup format does not accept. `message` holds no user text. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, message: string) {
    super(message);
    this.name = 'BackupError';
    this.code = code;
  }
}
