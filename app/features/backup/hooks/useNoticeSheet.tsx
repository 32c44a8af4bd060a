import { useOverlays } from '@app/components/overlays/OverlayContext';

import { type Notice, NoticeSheet } from '../components/NoticeSheet';

/** Returns a function that shows `notice`, and resolves when the user closes it. */
export function useNoticeSheet(): (notice: Notice) => Promise<void> {
  const { showSheet } = useOverlays();
  return notice =>
    showSheet(closeSheet => <NoticeSheet {...notice} onClose={closeSheet} />);
}
