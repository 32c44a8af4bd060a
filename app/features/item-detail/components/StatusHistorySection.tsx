import type { ReactElement } from 'react';

import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { StatusIcon } from '@app/components/StatusIcon';
import { STATUS_LABELS } from '@app/constants/statusLabels';
import { formatShortDate } from '@app/domain/formatting';
import type { StatusChange } from '@app/domain/item';
import { useToday } from '@app/hooks/useToday';

function describeChange({ fromStatus, toStatus }: StatusChange): string {
  return fromStatus === null
    ? `Added as ${STATUS_LABELS[toStatus]}`
    : `${STATUS_LABELS[fromStatus]} → ${STATUS_LABELS[toStatus]}`;
}

type Props = { statusChanges: StatusChange[] };

export function StatusHistorySection({
  statusChanges,
}: Props): ReactElement | null {
  const today = useToday();
  if (statusChanges.length === 0) {
    return null;
  }
  return (
    <ListSection title="Status history" separatorInset="icon">
      {statusChanges.map(change => (
        <ListRow
          key={change.id}
          title={describeChange(change)}
          value={formatShortDate(new Date(change.changedAt), today)}
          leading={<StatusIcon status={change.toStatus} />}
        />
      ))}
    </ListSection>
  );
}
