import { DisposalSheet } from '@app/components/DisposalSheet';
import { useOverlays } from '@app/components/overlays/OverlayContext';
import type { DisposalMethod } from '@app/domain/disposal';
import { pluralize } from '@app/domain/formatting';
import { itemsApi } from '@app/redux/endpoints/items';
import { useCompleteDisposalMutation } from '@app/redux/endpoints/itemUpdates';

import { useAppStore } from './useAppStore';

/** Resolves to `successMessage`, amended if the chosen method failed to save. */
type DisposalPrompt = (
  itemIds: string[],
  successMessage: string,
) => Promise<string>;

/** Returns a function that asks for the disposal method of newly organized items, and saves it. */
export function useDisposalPrompt(): DisposalPrompt {
  const { dispatch } = useAppStore();
  const { showSheet } = useOverlays();
  const [completeDisposal] = useCompleteDisposalMutation();

  async function selectDisposalMethod(): Promise<DisposalMethod | undefined> {
    const { data: disposalCount } = await dispatch(
      itemsApi.endpoints.countMonthDisposals.initiate(undefined, {
        subscribe: false,
        forceRefetch: true,
      }),
    );
    const message = disposalCount
      ? `That’s ${pluralize(disposalCount, 'thing')} let go this month.`
      : undefined;
    return showSheet(closeSheet => (
      <DisposalSheet message={message} onClose={closeSheet} />
    ));
  }

  return async (itemIds, successMessage) => {
    const disposalMethod = await selectDisposalMethod();
    if (!disposalMethod) {
      return successMessage;
    }
    const { error } = await completeDisposal({ itemIds, disposalMethod });
    return error
      ? `${successMessage}, but we couldn’t save where it went`
      : successMessage;
  };
}
