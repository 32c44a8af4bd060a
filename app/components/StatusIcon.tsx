import type { ReactElement } from 'react';

import { STATUS_ICONS } from '@app/constants/statusLabels';
import type { ItemStatus } from '@app/domain/status';
import { useTheme } from '@app/theme/ThemeProvider';

import { Icon } from './Icon';

type Props = { status: ItemStatus; size?: number };

export function StatusIcon({ status, size = 20 }: Props): ReactElement {
  const { getStatusColors } = useTheme();
  return (
    <Icon
      name={STATUS_ICONS[status]}
      size={size}
      color={getStatusColors(status).graphic}
    />
  );
}
