export const lastBackup: string[] = [
  'ALTER TABLE settings ADD COLUMN lastBackupAt TEXT',
];
