import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { useOverlays } from '@app/components/overlays/OverlayContext';
import { formatReminderTime } from '@app/domain/reminderTime';
import { useSettings } from '@app/hooks/useSettings';
import { selectIsReminderPermissionDenied } from '@app/redux/reminderPermissionSlice';
import { SWATCHES } from '@app/theme/theme';

import { useEnableReminders } from '../hooks/useEnableReminders';
import { PermissionDeniedNote } from './PermissionDeniedNote';

/** An inset group that offers to turn reminders on. It draws nothing while they are on. */
export function ReminderOffer(): ReactElement | null {
  const { remindersEnabled, reminderTime } = useSettings();
  const isPermissionDenied = useSelector(selectIsReminderPermissionDenied);
  const { isEnabling, enableReminders } = useEnableReminders();
  const { showToast } = useOverlays();

  async function acceptOffer(): Promise<void> {
    if (await enableReminders()) {
      showToast({
        message: `We’ll remind you at ${formatReminderTime(reminderTime)} when something is waiting.`,
      });
    }
  }

  if (remindersEnabled) {
    return null;
  }
  return (
    <ListSection>
      <View>
        <ListRow
          title="Turn on reminders"
          subtitle="Only on days when something is waiting"
          leading={<IconTile icon="bell" colorHex={SWATCHES.red.light} />}
          hasChevron
          isDisabled={isEnabling}
          onPress={acceptOffer}
        />
        {isPermissionDenied && <PermissionDeniedNote />}
      </View>
    </ListSection>
  );
}
