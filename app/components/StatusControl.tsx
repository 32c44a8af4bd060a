import type { ReactElement } from 'react';

import { STATUS_LABELS } from '@app/constants/statusLabels';
import { ITEM_STATUSES, type ItemStatus } from '@app/domain/status';

import { SegmentedControl } from './SegmentedControl';
import { StatusIcon } from './StatusIcon';

const OPTIONS = ITEM_STATUSES.map(status => ({
  value: status,
  label: STATUS_LABELS[status],
  icon: <StatusIcon status={status} />,
}));

type Props = { value: ItemStatus; onChange(status: ItemStatus): void };

export function StatusControl({ value, onChange }: Props): ReactElement {
  return (
    <SegmentedControl
      label="Status"
      options={OPTIONS}
      value={value}
      onChange={onChange}
    />
  );
}
