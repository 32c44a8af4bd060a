import { useOverlays } from '@app/components/overlays/OverlayContext';
import { pluralize } from '@app/domain/formatting';
import { useWriteErrorToast } from '@app/hooks/useWriteErrorToast';
import { useExportSpreadsheetMutation } from '@app/redux/endpoints/spreadsheets';
import { useServices } from '@app/services/ServicesContext';

type SpreadsheetExport = {
  isExporting: boolean;
  startExport(): Promise<void>;
};

export function useSpreadsheetExport(): SpreadsheetExport {
  const { saveDocument } = useServices().documentPicker;
  const { showToast } = useOverlays();
  const showWriteError = useWriteErrorToast();
  const [exportSpreadsheet, { isLoading }] = useExportSpreadsheetMutation();

  async function startExport(): Promise<void> {
    const { data: result, error } = await exportSpreadsheet({ saveDocument });
    if (error) {
      showWriteError(error);
    } else if (result.itemCount === 0) {
      showToast({ message: 'You have no items to export yet.' });
    } else if (result.isSaved) {
      showToast({ message: `Exported ${pluralize(result.itemCount, 'item')}` });
    }
  }

  return { isExporting: isLoading, startExport };
}
