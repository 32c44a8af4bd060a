import type { ReactElement } from 'react';

import { useTheme } from '@app/theme/ThemeProvider';

import { Icon } from './Icon';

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
