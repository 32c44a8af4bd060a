import { useOverlays } from '@app/components/overlays/OverlayContext';
import type { PickedDocument } from '@app/services/fileTransferServices';
import { useServices } from '@app/services/ServicesContext';

/** Returns a function that opens the system's file picker. */
export function useSpreadsheetPicker(
  onPick: (pickedDocument: PickedDocument) => void,
): () => Promise<void> {
  const { crashReporter, documentPicker } = useServices();
  const { showToast } = useOverlays();
  return async () => {
    try {
      const pickedDocument = await documentPicker.pickDocument('spreadsheet');
      if (pickedDocument) {
        onPick(pickedDocument);
      }
    } catch (error) {
      crashReporter.captureException(error);
      showToast({ message: 'We couldn’t open that file. Please try again.' });
    }
  };
}
