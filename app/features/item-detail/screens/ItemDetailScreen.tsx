import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { ErrorState } from '@app/components/ErrorState';
import { IconCircle } from '@app/components/IconCircle';
import { ScreenHeader } from '@app/components/ScreenHeader';
import { ScreenScrollView } from '@app/components/ScreenScrollView';
import type { RootScreenProps } from '@app/navigation/routeTypes';
import {
  useFindItemQuery,
  useListStatusChangesQuery,
} from '@app/redux/endpoints/items';

import { DetailPhoto } from '../components/DetailPhoto';
import { HeaderActions } from '../components/HeaderActions';
import { ItemFieldsSection } from '../components/ItemFieldsSection';
import { ItemHeading } from '../components/ItemHeading';
import { QuickActions } from '../components/QuickActions';
import { StatusHistorySection } from '../components/StatusHistorySection';

export function ItemDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ItemDetail'>): ReactElement {
  const { itemId } = route.params;
  const isFocused = useIsFocused();
  const itemQuery = useFindItemQuery(itemId, { skip: !isFocused });
  const historyQuery = useListStatusChangesQuery(itemId, { skip: !isFocused });
  const item = itemQuery.data;

  function refetchQueries(): void {
    itemQuery.refetch();
    historyQuery.refetch();
  }

  function renderContent(): ReactElement | null {
    if (itemQuery.isError || historyQuery.isError) {
      return (
        <ErrorState
          title="We couldn’t open this item"
          onRetry={refetchQueries}
        />
      );
    }
    if (item === undefined || historyQuery.data === undefined) {
      return null;
    }
    if (item === null) {
      return (
        <ScreenScrollView>
          <EmptyState
            illustration={<IconCircle icon="archive-off" />}
            title="This item is gone"
            message="It has been deleted, so there’s nothing to show."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        </ScreenScrollView>
      );
    }
    return (
      <ScreenScrollView gap={16}>
        <DetailPhoto key={item.photoPath} item={item} />
        <ItemHeading item={item} />
        <QuickActions item={item} />
        <ItemFieldsSection item={item} />
        <StatusHistorySection statusChanges={historyQuery.data} />
      </ScreenScrollView>
    );
  }

  return (
    <>
      <ScreenHeader
        title={item?.name ?? ''}
        isTitleHidden
        right={item && <HeaderActions item={item} />}
      />
      {renderContent()}
    </>
  );
}
