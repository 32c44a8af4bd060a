import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useTheme } from '@app/theme/ThemeProvider';
import {
  FONT_FAMILIES,
  type FontWeight,
  TEXT_STYLES,
  type TextVariant,
} from '@app/theme/typography';

export type TextTone =
  'text' | 'textSecondary' | 'accent' | 'danger' | 'onAccent';

type Props = TextProps & {
  variant?: TextVariant;
  weight?: FontWeight;
  tone?: TextTone;
};

export function AppText({
  variant = 'body',
  weight,
  tone = 'text',
  style,
  ...textProps
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        weight && { fontFamily: FONT_FAMILIES[weight] },
        { color: colors[tone] },
        style,
      ]}
    />
  );
}
