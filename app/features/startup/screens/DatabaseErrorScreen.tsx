import type { ReactElement } from 'react';

import { OverlayHost } from '@app/components/overlays/OverlayHost';
import { RecoverFromBackupButton } from '@app/features/backup';

import { ErrorScreen } from './ErrorScreen';

type Props = { errorCode: string | undefined; onRetry(): void };

function getErrorMessage(errorCode: string | undefined): string {
  switch (errorCode) {
    case 'storage_full':
      return 'Your phone is out of storage. Nothing has been deleted. Free up some room, then try again.';
    case 'newer_database':
      return 'They were saved by a newer version of Tuckaway. Nothing has been deleted. Update the app, then try again.';
    case 'corrupt_database':
      return 'The file that holds them looks damaged. Nothing has been deleted. Try again, or restore a backup.';
    default:
      return 'Nothing has been deleted. Try again, or restart your phone if this keeps happening.';
  }
}

export function DatabaseErrorScreen({
  errorCode,
  onRetry,
}: Props): ReactElement {
  return (
    <OverlayHost>
      <ErrorScreen
        title="We couldn’t open your items"
        message={getErrorMessage(errorCode)}
        onRetry={onRetry}
      >
        {/* A restore needs free storage too. */}
        {errorCode !== 'storage_full' && (
          <RecoverFromBackupButton onRestored={onRetry} />
        )}
      </ErrorScreen>
    </OverlayHost>
  );
}
