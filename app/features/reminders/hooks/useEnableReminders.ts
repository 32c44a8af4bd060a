import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useOverlays } from '@app/components/overlays/OverlayContext';
import { useSaveSettings } from '@app/hooks/useSaveSettings';
import { setReminderPermissionDenied } from '@app/redux/reminderPermissionSlice';
import { useServices } from '@app/services/ServicesContext';

type EnableReminders = {
  isEnabling: boolean;
  /** Requests the notification permission first. Resolves to whether reminders are now on. */
  enableReminders(): Promise<boolean>;
};

export function useEnableReminders(): EnableReminders {
  const { crashReporter, reminderScheduler } = useServices();
  const { showToast } = useOverlays();
  const dispatch = useDispatch();
  const saveSettings = useSaveSettings();
  const [isEnabling, setIsEnabling] = useState(false);

  async function enableReminders(): Promise<boolean> {
    setIsEnabling(true);
    try {
      const isGranted =
        (await reminderScheduler.requestPermission()) === 'granted';
      dispatch(setReminderPermissionDenied(!isGranted));
      return isGranted && (await saveSettings({ remindersEnabled: true }));
    } catch (error) {
      crashReporter.captureException(error);
      showToast({
        message: 'We couldn’t turn reminders on. Please try again.',
      });
      return false;
    } finally {
      setIsEnabling(false);
    }
  }

  return { isEnabling, enableReminders };
}
