import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useSelector } from 'react-redux';

import { AppSwitch } from '@app/components/AppSwitch';
import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { useSaveSettings } from '@app/hooks/useSaveSettings';
import { useSettings } from '@app/hooks/useSettings';
import { selectIsReminderPermissionDenied } from '@app/redux/reminderPermissionSlice';
import { SWATCHES } from '@app/theme/theme';

import { useEnableReminders } from '../hooks/useEnableReminders';
import { PermissionDeniedNote } from './PermissionDeniedNote';
import { SystemSettingsNote } from './SystemSettingsNote';

const APP_HIBERNATION_MESSAGE =
  'Android pauses apps you haven’t opened for about three months, which stops their reminders. To keep yours coming, turn off “Pause app activity if unused”.';

export function ReminderSwitchRow(): ReactElement {
  const { remindersEnabled } = useSettings();
  const isPermissionDenied = useSelector(selectIsReminderPermissionDenied);
  const { isEnabling, enableReminders } = useEnableReminders();
  const saveSettings = useSaveSettings();
  return (
    <>
      <ListRow
        title="Reminders"
        leading={<IconTile icon="bell" colorHex={SWATCHES.red.light} />}
        trailing={
          <AppSwitch
            label="Reminders"
            value={remindersEnabled || isEnabling}
            onChange={isOn =>
              isOn
                ? enableReminders()
                : saveSettings({ remindersEnabled: false })
            }
          />
        }
      />
      {isPermissionDenied && <PermissionDeniedNote />}
      {remindersEnabled && Platform.OS === 'android' && (
        <SystemSettingsNote message={APP_HIBERNATION_MESSAGE} />
      )}
    </>
  );
}
