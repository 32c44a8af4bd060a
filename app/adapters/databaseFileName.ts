/** Android's backup rules in android/app/src/main/res also name this file. */
export const DATABASE_FILE_NAME = 'tuckaway.db';
