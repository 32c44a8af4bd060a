import type { ReactElement } from 'react';

import { SectionFrame } from '@app/components/SectionFrame';
import { StatusControl } from '@app/components/StatusControl';
import { STATUS_DESCRIPTIONS } from '@app/constants/statusLabels';
import { pluralize } from '@app/domain/formatting';
import type { ItemStatus } from '@app/domain/status';
import { useSettings } from '@app/hooks/useSettings';

import type { ItemFormState } from '../hooks/useItemForm';

function describeStatus(
  status: ItemStatus,
  reviewIntervalDays: number,
): string {
  if (status !== 'stored') {
    return STATUS_DESCRIPTIONS[status];
  }
  const interval =
    reviewIntervalDays === 1 ? 'day' : pluralize(reviewIntervalDays, 'day');
  return `${STATUS_DESCRIPTIONS.stored} We’ll check in every ${interval}.`;
}

type Props = { form: ItemFormState };

export function StatusField({ form }: Props): ReactElement {
  const { reviewIntervalDays } = useSettings();
  return (
    <SectionFrame
      title="Status"
      footer={describeStatus(form.values.status, reviewIntervalDays)}
    >
      <StatusControl
        value={form.values.status}
        onChange={status => form.updateValues({ status })}
      />
    </SectionFrame>
  );
}
