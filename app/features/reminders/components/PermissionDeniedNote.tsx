import type { ReactElement } from 'react';

import { useAnnouncement } from '@app/components/useAnnouncement';

import { SystemSettingsNote } from './SystemSettingsNote';

const MESSAGE =
  'Notifications are off for Tuckaway. Allow them in your phone’s settings, then turn reminders on.';

export function PermissionDeniedNote(): ReactElement {
  useAnnouncement(MESSAGE);
  return <SystemSettingsNote message={MESSAGE} isAlert />;
}
