import type { ReactElement } from 'react';

import { STATUS_ICONS, STATUS_LABELS } from '@app/constants/statusLabels';
import {
  ITEM_STATUSES,
  type ItemStatus,
  type StatusCounts,
  sumStatusCounts,
} from '@app/domain/status';
import { useTheme } from '@app/theme/ThemeProvider';

import { ChipRow } from './ChipRow';

type Props = {
  /** Null means every status. */
  selectedStatus: ItemStatus | null;
  counts?: StatusCounts;
  onChange(status: ItemStatus | null): void;
};

export function StatusChips({
  selectedStatus,
  counts,
  onChange,
}: Props): ReactElement {
  const { getStatusColors } = useTheme();
  return (
    <ChipRow
      label="Filter by status"
      options={[
        { value: null, label: 'All', count: counts && sumStatusCounts(counts) },
        ...ITEM_STATUSES.map(status => ({
          value: status,
          label: STATUS_LABELS[status],
          icon: STATUS_ICONS[status],
          iconColor: getStatusColors(status).graphic,
          count: counts?.[status],
        })),
      ]}
      selectedValue={selectedStatus}
      onChange={onChange}
    />
  );
}
