import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { IconTile } from '@app/components/IconTile';
import { Touchable } from '@app/components/Touchable';
import { formatCount, pluralize } from '@app/domain/formatting';
import { formatPrice } from '@app/domain/price';
import type { Space } from '@app/domain/space';
import { sumStatusCounts } from '@app/domain/status';
import { UnnamedPhotosNotice } from '@app/features/quick-add';
import { useSettings } from '@app/hooks/useSettings';
import { useGetSpaceCountsQuery } from '@app/redux/endpoints/itemLists';
import { useGetOwnedValueQuery } from '@app/redux/endpoints/items';

import { StatusDistributionBar } from './StatusDistributionBar';

type Props = { space: Space; onOpenReview(): void };

export function SpaceOverview({ space, onOpenReview }: Props): ReactElement {
  const queryOptions = { skip: !useIsFocused() };
  const { currencyCode } = useSettings();
  const { data: counts } = useGetSpaceCountsQuery(space.id, queryOptions);
  const { data: ownedValue = null } = useGetOwnedValueQuery(
    space.id,
    queryOptions,
  );
  const itemCount = counts ? sumStatusCounts(counts.statusCounts) : 0;
  const reviewLabel = counts?.dueCount
    ? `${formatCount(counts.dueCount)} to review`
    : null;

  return (
    <View style={styles.overview}>
      <View style={styles.titleRow}>
        <IconTile icon={space.icon} colorHex={space.colorHex} size={56} />
        <View style={styles.texts}>
          <AppText role="heading" variant="title">
            {space.name}
          </AppText>
          <View style={styles.counts}>
            {counts && (
              <AppText variant="callout" tone="textSecondary">
                {pluralize(itemCount, 'item')}
                {reviewLabel !== null && ' ·'}
              </AppText>
            )}
            {reviewLabel !== null && (
              <Touchable
                label={reviewLabel}
                onPress={onOpenReview}
                style={styles.reviewLink}
              >
                <AppText variant="callout" weight="semibold" tone="accent">
                  {reviewLabel}
                </AppText>
              </Touchable>
            )}
          </View>
          {ownedValue !== null && (
            <AppText variant="callout" tone="textSecondary">
              Worth {formatPrice(ownedValue, currencyCode)}
            </AppText>
          )}
        </View>
      </View>
      {counts && itemCount > 0 && (
        <StatusDistributionBar counts={counts.statusCounts} />
      )}
      <UnnamedPhotosNotice spaceId={space.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: 14, paddingTop: 2, paddingBottom: 9 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1 },
  counts: {
    zIndex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 4,
    minHeight: 20,
  },
  // A full-size touch target that overlaps the adjacent lines.
  reviewLink: { marginVertical: -12, paddingVertical: 12 },
});
