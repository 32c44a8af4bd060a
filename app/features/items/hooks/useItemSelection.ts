import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { useBackButton } from '@app/components/overlays/useBackButton';

export type ItemSelection = {
  isSelecting: boolean;
  /** Null outside selection mode. It can hold items that the filter now hides. */
  checkedIds: ReadonlySet<string> | null;
  /** Enters selection mode with exactly `itemIds` checked. */
  selectItems(itemIds: string[]): void;
  /** Also enters selection mode. Its identity is stable, so rows can be memoized. */
  toggleItem(itemId: string): void;
  endSelection(): void;
};

export function useItemSelection(): ItemSelection {
  const [checkedIds, setCheckedIds] = useState<Set<string> | null>(null);
  const isSelecting = checkedIds !== null;

  const endSelection = useCallback(() => setCheckedIds(null), []);

  const toggleItem = useCallback((itemId: string) => {
    setCheckedIds(currentIds => {
      const nextIds = new Set(currentIds);
      if (nextIds.has(itemId)) {
        nextIds.delete(itemId);
      } else {
        nextIds.add(itemId);
      }
      return nextIds;
    });
  }, []);

  // The cleanup runs when the screen loses focus.
  useFocusEffect(useCallback(() => endSelection, [endSelection]));

  // The search keyboard would cover the action bar.
  useEffect(() => {
    if (isSelecting) {
      Keyboard.dismiss();
    }
  }, [isSelecting]);

  useBackButton(isSelecting ? endSelection : null);

  return {
    isSelecting,
    checkedIds,
    selectItems: itemIds => setCheckedIds(new Set(itemIds)),
    toggleItem,
    endSelection,
  };
}
