import type { ReactElement } from 'react';

import { Icon } from '@app/components/Icon';
import { Separator } from '@app/components/Separator';
import { DISPOSAL_ICONS, DISPOSAL_LABELS } from '@app/constants/disposalLabels';
import { pluralize } from '@app/domain/formatting';
import { DISPOSAL_MONTH_COUNT, type DisposalSummary } from '@app/domain/stats';
import { useTheme } from '@app/theme/ThemeProvider';

import { ChartCard } from './ChartCard';
import { LegendRow } from './LegendRow';
import { MonthlyBars } from './MonthlyBars';

const METHOD_LABELS = { ...DISPOSAL_LABELS, unspecified: 'Not recorded' };
const METHOD_ICONS = {
  ...DISPOSAL_ICONS,
  unspecified: 'dots-horizontal-circle',
} as const;

type Props = { disposals: DisposalSummary; onOpenItems(): void };

export function DisposalChart({ disposals, onOpenItems }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <ChartCard
      title="Let go"
      note={`${pluralize(disposals.itemCount, 'item')} in ${DISPOSAL_MONTH_COUNT} months`}
    >
      <MonthlyBars monthTotals={disposals.monthTotals} onPress={onOpenItems} />
      <Separator />
      {disposals.methodTotals.map(({ disposalMethod, itemCount }) => (
        <LegendRow
          key={disposalMethod}
          icon={
            <Icon
              name={METHOD_ICONS[disposalMethod]}
              size={17}
              color={colors.accent}
            />
          }
          label={METHOD_LABELS[disposalMethod]}
          itemCount={itemCount}
          onPress={onOpenItems}
        />
      ))}
    </ChartCard>
  );
}
