import type { ReactElement } from 'react';

import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { ScreenScrollView } from '@app/components/ScreenScrollView';
import { SpreadsheetSection } from '@app/features/spreadsheet';
import { SWATCHES } from '@app/theme/theme';

import { BackupCard } from '../components/BackupCard';
import { useRestoreBackup } from '../hooks/useRestoreBackup';

export function BackupScreen(): ReactElement {
  const { startRestore, isRunning } = useRestoreBackup();
  return (
    <ScreenScrollView>
      <BackupCard />
      <ListSection footer="You’ll see what’s in it before anything changes.">
        <ListRow
          title="Restore from a backup"
          leading={
            <IconTile icon="backup-restore" colorHex={SWATCHES.blue.light} />
          }
          hasChevron
          isDisabled={isRunning}
          onPress={startRestore}
        />
      </ListSection>
      <SpreadsheetSection />
    </ScreenScrollView>
  );
}
