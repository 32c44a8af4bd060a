import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { SpaceValueRow } from '@app/components/SpaceValueRow';
import { parseCalendarDate } from '@app/domain/calendarDate';
import { formatCount, formatDate } from '@app/domain/formatting';
import type { Item } from '@app/domain/item';
import { formatPrice } from '@app/domain/price';
import { useSettings } from '@app/hooks/useSettings';
import { useSpace } from '@app/hooks/useSpaces';
import type { RootNavigation } from '@app/navigation/routeTypes';

import { DisposalRow } from './DisposalRow';

type Props = { item: Item };

/** Lists the fields that have a value. */
export function ItemFieldsSection({ item }: Props): ReactElement {
  const { spaceId, containerName, purchaseDate, quantity, unitPrice, memo } =
    item;
  const navigation = useNavigation<RootNavigation>();
  const space = useSpace(spaceId);
  const { currencyCode } = useSettings();

  function openSpace(): void {
    navigation.popTo('Tabs', {
      screen: 'SpacesTab',
      params: { screen: 'SpaceDetail', params: { spaceId }, initial: false },
    });
  }

  return (
    <ListSection>
      {space && <SpaceValueRow space={space} onPress={openSpace} />}
      {containerName !== '' && (
        <ListRow title="Box or shelf" value={containerName} />
      )}
      {item.status === 'organized' && <DisposalRow item={item} />}
      {purchaseDate !== null && (
        <ListRow
          title="Purchased"
          value={formatDate(parseCalendarDate(purchaseDate))}
        />
      )}
      {quantity > 1 && (
        <ListRow title="Quantity" value={formatCount(quantity)} />
      )}
      {unitPrice !== null && (
        <ListRow
          title={quantity > 1 ? 'Price per unit' : 'Price'}
          value={formatPrice(unitPrice, currencyCode)}
        />
      )}
      {unitPrice !== null && quantity > 1 && (
        <ListRow
          title="Total value"
          value={formatPrice(unitPrice * quantity, currencyCode)}
        />
      )}
      {memo !== '' && (
        <View style={styles.memo}>
          <AppText variant="footnote" tone="textSecondary">
            Memo
          </AppText>
          <AppText selectable>{memo}</AppText>
        </View>
      )}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  memo: { gap: 2, paddingHorizontal: 14, paddingTop: 8, paddingBottom: 10 },
});
