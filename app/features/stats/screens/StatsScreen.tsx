import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { ErrorState } from '@app/components/ErrorState';
import { IconCircle } from '@app/components/IconCircle';
import { ScreenScrollView } from '@app/components/ScreenScrollView';
import { TabScreen } from '@app/components/TabScreen';
import { createId } from '@app/domain/id';
import { sumStatusCounts } from '@app/domain/status';
import type { TabParams, TabScreenProps } from '@app/navigation/routeTypes';
import { useGetStatsQuery } from '@app/redux/endpoints/stats';

import { DisposalChart } from '../components/DisposalChart';
import { SpaceChart } from '../components/SpaceChart';
import { StatusChart } from '../components/StatusChart';
import { CARD_GAP, Totals } from '../components/Totals';

export function StatsScreen({
  navigation,
}: TabScreenProps<'Stats'>): ReactElement {
  const isFocused = useIsFocused();
  const {
    data: stats,
    isError,
    refetch,
  } = useGetStatsQuery(undefined, { skip: !isFocused });

  function openItems(filter: TabParams['Items']): void {
    navigation.navigate('Items', filter);
  }

  function openItem(itemId: string): void {
    navigation.navigate('ItemDetail', { itemId });
  }

  function addItem(): void {
    navigation.navigate('ItemEditor', { itemId: createId() });
  }

  function renderContent(): ReactElement | null {
    if (isError) {
      return (
        <ErrorState title="We couldn’t load your stats" onRetry={refetch} />
      );
    }
    if (!stats) {
      return null;
    }
    const hasItems = sumStatusCounts(stats.statusCounts) > 0;
    const hasDisposals = stats.disposals.itemCount > 0;
    return (
      <ScreenScrollView gap={CARD_GAP}>
        {(hasItems || hasDisposals) && (
          <Totals stats={stats} onOpenItems={openItems} onOpenItem={openItem} />
        )}
        {hasItems && (
          <>
            <SpaceChart
              spaces={stats.spaces}
              onOpenSpace={spaceId => openItems({ spaceId })}
            />
            <StatusChart
              counts={stats.statusCounts}
              onOpenStatus={status => openItems({ status })}
            />
          </>
        )}
        {hasDisposals && (
          <DisposalChart
            disposals={stats.disposals}
            onOpenItems={() => openItems({ status: 'organized' })}
          />
        )}
        {!hasItems && (
          <EmptyState
            illustration={<IconCircle icon="chart-donut" />}
            title={hasDisposals ? 'No items right now' : 'Nothing to count yet'}
            message="Add a few things to see what you own, by space and by status."
            action={{ label: 'Add an item', icon: 'plus', onPress: addItem }}
          />
        )}
      </ScreenScrollView>
    );
  }

  return <TabScreen title="Stats">{renderContent()}</TabScreen>;
}
