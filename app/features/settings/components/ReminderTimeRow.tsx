import { type ReactElement, useState } from 'react';

import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import {
  formatReminderTime,
  parseReminderTime,
  toReminderTime,
} from '@app/domain/reminderTime';
import { useSaveSettings } from '@app/hooks/useSaveSettings';
import { useSettings } from '@app/hooks/useSettings';
import { useServices } from '@app/services/ServicesContext';
import { SWATCHES } from '@app/theme/theme';

export function ReminderTimeRow(): ReactElement {
  const { DateTimePicker } = useServices();
  const { reminderTime } = useSettings();
  const saveSettings = useSaveSettings();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ListRow
        title="Time of day"
        value={formatReminderTime(reminderTime)}
        valueTone={isPickerOpen ? 'accent' : 'textSecondary'}
        leading={<IconTile icon="clock" colorHex={SWATCHES.indigo.light} />}
        hasChevron
        isExpanded={isPickerOpen}
        onPress={() => setIsPickerOpen(!isPickerOpen)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          value={parseReminderTime(reminderTime)}
          onChange={time =>
            saveSettings({ reminderTime: toReminderTime(time) })
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
