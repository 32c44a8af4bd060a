import { type ReactElement, useState } from 'react';

import { ErrorState } from '@app/components/ErrorState';
import { HeaderButton } from '@app/components/HeaderButton';
import { ScreenHeader } from '@app/components/ScreenHeader';
import { createId } from '@app/domain/id';
import {
  DEFAULT_ITEM_FIELDS,
  type Item,
  type ItemFields,
} from '@app/domain/item';
import { useSpaces } from '@app/hooks/useSpaces';
import type { RootScreenProps } from '@app/navigation/routeTypes';
import { useGetEditorRecordsQuery } from '@app/redux/endpoints/itemEditor';

import { ItemForm } from '../components/ItemForm';

export function ItemEditorScreen({
  navigation,
  route,
}: RootScreenProps<'ItemEditor'>): ReactElement {
  const { itemId, spaceId, sourceItemId } = route.params;
  const spaces = useSpaces();
  const {
    currentData: records,
    isError,
    refetch,
  } = useGetEditorRecordsQuery({ itemId, sourceItemId, routeKey: route.key });
  const [nextItem, setNextItem] = useState<{
    id: string;
    fields: ItemFields;
  }>();

  function startNextItem(savedItem: Item): void {
    setNextItem({
      id: createId(),
      fields: {
        ...DEFAULT_ITEM_FIELDS,
        spaceId: savedItem.spaceId,
        containerName: savedItem.containerName,
      },
    });
  }

  if (nextItem) {
    return (
      <ItemForm
        key={nextItem.id}
        itemId={nextItem.id}
        isNewItem
        initialFields={nextItem.fields}
        draft={null}
        onAddAnother={startNextItem}
      />
    );
  }
  if (!records) {
    return (
      <>
        <ScreenHeader
          title=""
          left={<HeaderButton label="Cancel" onPress={navigation.goBack} />}
        />
        {isError && (
          <ErrorState title="We couldn’t open this item" onRetry={refetch} />
        )}
      </>
    );
  }

  const { storedItem, sourceItem, draft } = records;
  const defaultSpace = spaces.find(space => space.id === spaceId) ?? spaces[0];
  const blankFields = {
    ...DEFAULT_ITEM_FIELDS,
    spaceId: defaultSpace?.id ?? '',
  };
  return (
    <ItemForm
      key={itemId}
      itemId={itemId}
      isNewItem={!storedItem}
      initialFields={storedItem ?? sourceItem ?? blankFields}
      draft={draft}
      onAddAnother={startNextItem}
    />
  );
}
