import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@app/components/Icon';
import { IconTile } from '@app/components/IconTile';
import { ItemPhoto } from '@app/components/ItemPhoto';
import { StatusIcon } from '@app/components/StatusIcon';
import { countDaysBetween } from '@app/domain/calendarDate';
import { pluralize } from '@app/domain/formatting';
import { formatPrice } from '@app/domain/price';
import type { Stats } from '@app/domain/stats';
import { type ItemStatus, sumStatusCounts } from '@app/domain/status';
import { useSettings } from '@app/hooks/useSettings';
import { useToday } from '@app/hooks/useToday';
import { RADIUS } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

import { HighlightRow } from './HighlightRow';
import { TotalTile } from './TotalTile';

export const CARD_GAP = 10;

const LEADING_SIZE = 44;

type Props = {
  stats: Stats;
  onOpenItems(filter: { status?: ItemStatus }): void;
  onOpenItem(itemId: string): void;
};

export function Totals({
  stats,
  onOpenItems,
  onOpenItem,
}: Props): ReactElement {
  const { statusCounts, oldestUnusedItem, ownedValue } = stats;
  const { colors } = useTheme();
  const { currencyCode } = useSettings();
  const today = useToday();
  return (
    <>
      <View style={styles.tiles}>
        <TotalTile
          icon={<Icon name="cube" size={20} color={colors.accent} />}
          label="All items"
          count={sumStatusCounts(statusCounts)}
          onPress={() => onOpenItems({})}
        />
        <TotalTile
          icon={<StatusIcon status="to_organize" />}
          label="To organize"
          count={statusCounts.to_organize}
          onPress={() => onOpenItems({ status: 'to_organize' })}
        />
        <TotalTile
          icon={<StatusIcon status="organized" />}
          label="Organized this month"
          count={stats.organizedThisMonthCount}
          onPress={() => onOpenItems({ status: 'organized' })}
        />
      </View>
      {oldestUnusedItem && (
        <HighlightRow
          leading={
            <ItemPhoto
              photoPath={oldestUnusedItem.photoPath}
              placeholderSize={22}
              style={styles.photo}
            />
          }
          label="Oldest unused item"
          value={oldestUnusedItem.name}
          note={pluralize(
            countDaysBetween(oldestUnusedItem.unusedSince, today),
            'day',
          )}
          onPress={() => onOpenItem(oldestUnusedItem.id)}
        />
      )}
      {ownedValue !== null && (
        <HighlightRow
          leading={<IconTile icon="cash-multiple" size={LEADING_SIZE} />}
          label="Value of what you own"
          value={formatPrice(ownedValue, currencyCode)}
          onPress={() => onOpenItems({})}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  photo: {
    width: LEADING_SIZE,
    height: LEADING_SIZE,
    borderRadius: RADIUS.photo,
  },
});
