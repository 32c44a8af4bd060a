import type { ReviewDecision, ReviewItem } from '@app/domain/review';
import { useItemUpdates } from '@app/hooks/useItemUpdates';
import {
  useMarkItemsReviewedMutation,
  useMarkItemsUsedAndReviewedMutation,
} from '@app/redux/endpoints/itemUpdates';

/** Offers Undo or shows the error, and resolves to whether the decision was saved. */
export type SaveDecision = (
  item: ReviewItem,
  decision: ReviewDecision,
) => Promise<boolean>;

export function useSaveDecision(): SaveDecision {
  const { reportUpdate, changeStatus } = useItemUpdates();
  const [markItemsReviewed] = useMarkItemsReviewedMutation();
  const [markItemsUsedAndReviewed] = useMarkItemsUsedAndReviewedMutation();

  return ({ id, name, status }, decision) => {
    const subject = `“${name}”`;
    if (decision === 'used_recently') {
      return reportUpdate(
        markItemsUsedAndReviewed([id]),
        `${subject} marked as used`,
      );
    }
    if (decision === 'keep' || decision === status) {
      return reportUpdate(
        markItemsReviewed([id]),
        status === 'to_organize'
          ? `${subject} stays To organize`
          : `${subject} kept`,
      );
    }
    return changeStatus([id], decision, subject);
  };
}
