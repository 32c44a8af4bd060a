import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@app/components/Button';
import { restoreIntoNewDatabase } from '@app/db/backup/restoreIntoNewDatabase';
import { useServices } from '@app/services/ServicesContext';

import { useRestoreFlow } from '../hooks/useRestoreFlow';
import type { Replacement } from './RestorePreviewSheet';

const UNREADABLE_DATABASE: Replacement = {
  title: 'The items we couldn’t open',
  consequence:
    'Their file and photos will be set aside on this phone, not deleted.',
  isDestructive: false,
};

type Props = { onRestored(): void };

/** Restores without a store, in place of a database that cannot be opened. */
export function RecoverFromBackupButton({ onRestored }: Props): ReactElement {
  const services = useServices();
  const { startRestore, isRunning } = useRestoreFlow({
    describeReplacement: async () => UNREADABLE_DATABASE,
    async commitBackup(options) {
      await restoreIntoNewDatabase(services, options);
      return undefined;
    },
    onRestored,
  });
  return (
    <Button
      label="Restore a backup"
      variant="plain"
      isBusy={isRunning}
      onPress={startRestore}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginTop: 8 },
});
