import { STATUS_LABELS } from '@app/constants/statusLabels';
import { formatCount, pluralize } from '@app/domain/formatting';
import {
  listStatusesWithItems,
  type StatusCounts,
  sumStatusCounts,
} from '@app/domain/status';

/** Returns a screen reader's summary, as in "3 items, 2 Stored, 1 Keepsake". */
export function describeStatusCounts(counts: StatusCounts): string {
  const statusTexts = listStatusesWithItems(counts).map(
    status => `${formatCount(counts[status])} ${STATUS_LABELS[status]}`,
  );
  return [pluralize(sumStatusCounts(counts), 'item'), ...statusTexts].join(
    ', ',
  );
}
