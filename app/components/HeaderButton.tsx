import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@app/theme/theme';
import { MAX_BAR_FONT_SCALE } from '@app/theme/typography';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress(): void;
  isPrimary?: boolean;
  isDisabled?: boolean;
};

export function HeaderButton({
  label,
  onPress,
  isPrimary,
  isDisabled,
}: Props): ReactElement {
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <AppText
        tone="accent"
        weight={isPrimary ? 'semibold' : 'regular'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    minWidth: SPACING.minTouchTarget,
    minHeight: SPACING.minTouchTarget,
  },
});
