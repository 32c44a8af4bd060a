import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@app/components/AppText';
import { Icon } from '@app/components/Icon';
import { Touchable } from '@app/components/Touchable';
import type { ReviewDecision } from '@app/domain/review';
import { RADIUS, SPACING } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

import { DECISION_OPTIONS, getDecisionColors } from '../decisionOptions';

type Props = {
  decision: ReviewDecision;
  itemName: string;
  /** The share of its row that the button fills. */
  width: 'quarter' | 'half' | 'full';
  onPress(): void;
};

export function DecisionButton({
  decision,
  itemName,
  width,
  onPress,
}: Props): ReactElement {
  const { text, tint } = getDecisionColors(decision, useTheme());
  const { icon, buttonLabel } = DECISION_OPTIONS[decision];
  return (
    <Touchable
      label={`${buttonLabel}: ${itemName}`}
      onPress={onPress}
      style={[styles.button, styles[width], { backgroundColor: tint }]}
    >
      <Icon name={icon} size={20} color={text} />
      <AppText
        variant="footnote"
        weight="semibold"
        style={[styles.label, { color: text }]}
      >
        {buttonLabel}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    rowGap: 1,
    minHeight: SPACING.minTouchTarget,
    paddingHorizontal: 2,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
  },
  quarter: { minWidth: 54 },
  half: { flexDirection: 'row', flexBasis: '40%', paddingHorizontal: 6 },
  full: { flexDirection: 'row', flexBasis: '100%' },
  label: { flexShrink: 1, textAlign: 'center' },
});
