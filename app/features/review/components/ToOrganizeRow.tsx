import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { STATUS_ICONS } from '@app/constants/statusLabels';
import { pluralize } from '@app/domain/formatting';
import type { RootNavigation } from '@app/navigation/routeTypes';
import { SWATCHES } from '@app/theme/theme';

type Props = { itemCount: number; spaceId: string | undefined };

export function ToOrganizeRow({ itemCount, spaceId }: Props): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  return (
    <ListRow
      title={`${pluralize(itemCount, 'item')} ready to let go`}
      subtitle="Mark each Organized once it’s gone"
      leading={
        <IconTile
          icon={STATUS_ICONS.to_organize}
          colorHex={SWATCHES.orange.light}
        />
      }
      hasChevron
      onPress={() =>
        navigation.popTo('Tabs', {
          screen: 'Items',
          params: { spaceId, status: 'to_organize' },
        })
      }
    />
  );
}
