import type { DialogPresenter } from '@app/services/DialogPresenter';
import type { ShareSheet } from '@app/services/fileTransferServices';

const MAX_VISIBLE_LINE_COUNT = 8;

export function createShareSheet(dialogPresenter: DialogPresenter): ShareSheet {
  return {
    async shareText(text) {
      const lines = text.split('\n');
      const visibleLines =
        lines.length > MAX_VISIBLE_LINE_COUNT
          ? [...lines.slice(0, MAX_VISIBLE_LINE_COUNT), '…']
          : lines;
      if (
        await dialogPresenter.requestConfirmation({
          title: 'Share',
          message: visibleLines.join('\n'),
          confirmLabel: 'Copy',
        })
      ) {
        await navigator.clipboard.writeText(text);
      }
    },
  };
}
