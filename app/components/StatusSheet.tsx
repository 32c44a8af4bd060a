import type { ReactElement } from 'react';

import {
  STATUS_DESCRIPTIONS,
  STATUS_LABELS,
} from '@app/constants/statusLabels';
import { ITEM_STATUSES, type ItemStatus } from '@app/domain/status';

import { ListRow } from './ListRow';
import { ListSection } from './ListSection';
import { SheetLayout } from './overlays/SheetLayout';
import { StatusIcon } from './StatusIcon';

type Props = { currentStatus?: ItemStatus; onSelect(status: ItemStatus): void };

export function StatusSheet({ currentStatus, onSelect }: Props): ReactElement {
  return (
    <SheetLayout title="Change status">
      <ListSection separatorInset="icon">
        {ITEM_STATUSES.map(status => (
          <ListRow
            key={status}
            title={STATUS_LABELS[status]}
            subtitle={STATUS_DESCRIPTIONS[status]}
            leading={<StatusIcon status={status} size={24} />}
            isSelected={status === currentStatus}
            onPress={() => onSelect(status)}
          />
        ))}
      </ListSection>
    </SheetLayout>
  );
}
