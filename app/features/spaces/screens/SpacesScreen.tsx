import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';

import { ErrorState } from '@app/components/ErrorState';
import { IconButton } from '@app/components/IconButton';
import { TabScreen } from '@app/components/TabScreen';
import { createId } from '@app/domain/id';
import type { SpacesScreenProps } from '@app/navigation/routeTypes';
import { useListSpaceSummariesQuery } from '@app/redux/endpoints/spaces';

import { SpaceGrid } from '../components/SpaceGrid';
import { SpacesEmptyState } from '../components/SpacesEmptyState';

export function SpacesScreen({
  navigation,
}: SpacesScreenProps<'Spaces'>): ReactElement {
  const isFocused = useIsFocused();
  const {
    data: spaces,
    isError,
    refetch,
  } = useListSpaceSummariesQuery(undefined, { skip: !isFocused });

  const openSpace = useCallback(
    (spaceId: string) => navigation.navigate('SpaceDetail', { spaceId }),
    [navigation],
  );

  function addSpace(): void {
    navigation.navigate('SpaceEditor', { spaceId: createId() });
  }

  function renderContent(): ReactElement | null {
    if (isError) {
      return (
        <ErrorState title="We couldn’t load your spaces" onRetry={refetch} />
      );
    }
    if (!spaces) {
      return null;
    }
    if (spaces.length === 0) {
      return <SpacesEmptyState onAddSpace={addSpace} />;
    }
    return <SpaceGrid spaces={spaces} onOpenSpace={openSpace} />;
  }

  return (
    <TabScreen
      title="Spaces"
      isFullWidth
      actions={
        <IconButton
          label="Add space"
          icon="plus"
          isPrimary
          onPress={addSpace}
        />
      }
    >
      {renderContent()}
    </TabScreen>
  );
}
