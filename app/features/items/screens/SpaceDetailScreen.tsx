import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { IconButton } from '@app/components/IconButton';
import { ScreenHeader } from '@app/components/ScreenHeader';
import { useSpace } from '@app/hooks/useSpaces';
import type { SpacesScreenProps } from '@app/navigation/routeTypes';
import { useServices } from '@app/services/ServicesContext';

export function SpaceDetailScreen({
  navigation,
  route,
}: SpacesScreenProps<'SpaceDetail'>): ReactElement {
  const { spaceId } = route.params;
  const space = useSpace(spaceId);
  const isFocused = useIsFocused();
  const { dialogPresenter } = useServices();

  // Leaves once the editor that deleted the space has closed.
  useEffect(() => {
    if (!space && isFocused) {
      navigation.goBack();
    }
  }, [space, isFocused, navigation]);

  function openMenu(): void {
    dialogPresenter.showMenu({
      actions: [
        {
          label: 'Edit space',
          onSelect: () => navigation.navigate('SpaceEditor', { spaceId }),
        },
      ],
    });
  }

  return (
    <ScreenHeader
      title={space?.name ?? ''}
      isTitleHidden
      right={
        <IconButton label="More" icon="dots-horizontal" onPress={openMenu} />
      }
    />
  );
}
