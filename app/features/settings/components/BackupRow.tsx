import type { ReactElement } from 'react';

import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { countDaysBetween, type Timestamp } from '@app/domain/calendarDate';
import { formatDaysAgo } from '@app/domain/formatting';
import { capitalizeText } from '@app/domain/text';
import { useSettings } from '@app/hooks/useSettings';
import { useToday } from '@app/hooks/useToday';
import { SWATCHES } from '@app/theme/theme';

function describeBackupAge(
  lastBackupAt: Timestamp | null,
  today: Date,
): string {
  if (lastBackupAt === null) {
    return 'Not yet';
  }
  const dayCount = countDaysBetween(lastBackupAt, today);
  return capitalizeText(formatDaysAgo(dayCount));
}

type Props = { onPress(): void };

export function BackupRow({ onPress }: Props): ReactElement {
  const { lastBackupAt } = useSettings();
  const today = useToday();
  return (
    <ListRow
      title="Backup & Restore"
      value={describeBackupAge(lastBackupAt, today)}
      leading={<IconTile icon="shield-check" colorHex={SWATCHES.green.light} />}
      hasChevron
      onPress={onPress}
    />
  );
}
