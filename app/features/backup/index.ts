export { BackupScreen } from './screens/BackupScreen';

// Not implemented yet.
export function RestoreBackupButton(): null {
  return null;
}
