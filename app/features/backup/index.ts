export { RecoverFromBackupButton } from './components/RecoverFromBackupButton';
export { RestoreBackupButton } from './components/RestoreBackupButton';
export { BackupScreen } from './screens/BackupScreen';
