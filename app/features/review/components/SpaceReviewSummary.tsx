import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { Icon } from '@app/components/Icon';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { pluralize } from '@app/domain/formatting';
import { REVIEW_DECISIONS, type ReviewDecision } from '@app/domain/review';
import { SPACING } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

import { DECISION_OPTIONS, getDecisionColors } from '../decisionOptions';
import { CheckIllustration } from './CheckIllustration';
import { ToOrganizeRow } from './ToOrganizeRow';

type Props = {
  spaceId: string;
  decisions: ReviewDecision[];
  toOrganizeCount: number;
  onDone(): void;
};

export function SpaceReviewSummary({
  spaceId,
  decisions,
  toOrganizeCount,
  onDone,
}: Props): ReactElement {
  const theme = useTheme();

  function renderDecisionRow(decision: ReviewDecision): ReactElement | null {
    const { icon, summaryLabel } = DECISION_OPTIONS[decision];
    const { text: color } = getDecisionColors(decision, theme);
    const itemCount = decisions.filter(value => value === decision).length;
    return itemCount === 0 ? null : (
      <ListRow
        key={decision}
        title={summaryLabel}
        value={pluralize(itemCount, 'item')}
        leading={<Icon name={icon} size={22} color={color} />}
      />
    );
  }

  return (
    <View style={styles.summary}>
      <EmptyState
        illustration={<CheckIllustration />}
        title="That’s everything."
        message={`You made ${pluralize(decisions.length, 'decision')} in this space.`}
      />
      <ListSection separatorInset="icon">
        {REVIEW_DECISIONS.map(renderDecisionRow)}
      </ListSection>
      {toOrganizeCount > 0 && (
        <ListSection>
          <ToOrganizeRow itemCount={toOrganizeCount} spaceId={spaceId} />
        </ListSection>
      )}
      <Button label="Done" onPress={onDone} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.cardGap },
});
