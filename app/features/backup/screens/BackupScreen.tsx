import type { ReactElement } from 'react';

import { ScreenScrollView } from '@app/components/ScreenScrollView';
import { SpreadsheetSection } from '@app/features/spreadsheet';

export function BackupScreen(): ReactElement {
  return (
    <ScreenScrollView>
      <SpreadsheetSection />
    </ScreenScrollView>
  );
}
