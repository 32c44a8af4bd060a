import type { ReactElement } from 'react';

import { Button } from '@app/components/Button';

import { useRestoreBackup } from '../hooks/useRestoreBackup';

export function RestoreBackupButton(): ReactElement {
  const { startRestore, isRunning } = useRestoreBackup();
  return (
    <Button
      label="Restore a backup"
      variant="plain"
      isBusy={isRunning}
      onPress={startRestore}
    />
  );
}
