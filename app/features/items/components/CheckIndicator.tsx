import type { ReactElement } from 'react';

import { Icon } from '@app/components/Icon';
import { useTheme } from '@app/theme/ThemeProvider';

type Props = { isChecked: boolean };

export function CheckIndicator({ isChecked }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Icon
      name={isChecked ? 'check-circle' : 'circle-outline'}
      size={24}
      color={isChecked ? colors.accent : colors.textSecondary}
    />
  );
}
