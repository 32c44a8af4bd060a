import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasEqualItemProps } from '@app/components/hasEqualItemProps';
import type { ReviewDecision, ReviewItem } from '@app/domain/review';
import { RADIUS, SPACING } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

import { useIsCompact } from '../hooks/useIsCompact';
import { DecisionButton } from './DecisionButton';
import { ReviewCardSummary } from './ReviewCardSummary';

const COMMON_DECISIONS: ReviewDecision[] = [
  'keep',
  'to_organize',
  'keepsake',
  'used_recently',
];

type Props = {
  item: ReviewItem;
  onDecide(item: ReviewItem, decision: ReviewDecision): void;
};

export const ReviewCard = memo(function ReviewCard({
  item,
  onDecide,
}: Props): ReactElement {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <ReviewCardSummary item={item} />
      <View style={styles.buttons}>
        {COMMON_DECISIONS.map(decision => (
          <DecisionButton
            key={decision}
            decision={decision}
            itemName={item.name}
            width={isCompact ? 'half' : 'quarter'}
            onPress={() => onDecide(item, decision)}
          />
        ))}
        {item.status === 'to_organize' && (
          <DecisionButton
            decision="organized"
            itemName={item.name}
            width="full"
            onPress={() => onDecide(item, 'organized')}
          />
        )}
      </View>
    </View>
  );
}, hasEqualItemProps);

const styles = StyleSheet.create({
  card: {
    gap: 12,
    marginBottom: SPACING.cardGap,
    padding: 12,
    borderRadius: RADIUS.card,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
