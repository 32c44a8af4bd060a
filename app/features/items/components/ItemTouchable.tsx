import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Touchable } from '@app/components/Touchable';
import { STATUS_LABELS } from '@app/constants/statusLabels';
import type { ItemSummary } from '@app/domain/itemList';
import type { RootNavigation } from '@app/navigation/routeTypes';
import { useServices } from '@app/services/ServicesContext';

export type SelectableItemProps = {
  item: ItemSummary;
  /** Undefined outside selection mode. */
  isChecked: boolean | undefined;
  onToggle(itemId: string): void;
};

type Props = PropsWithChildren<SelectableItemProps> & {
  /** Spoken after the item's name and status. */
  details?: string[];
  style: StyleProp<ViewStyle>;
};

/** Opens the item on press and selects it on long press. In selection mode it is a checkbox. */
export function ItemTouchable({
  item,
  isChecked,
  onToggle,
  details = [],
  style,
  children,
}: Props): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { hapticFeedback } = useServices();
  const isSelecting = isChecked !== undefined;

  function handlePress(): void {
    if (isSelecting) {
      onToggle(item.id);
    } else {
      navigation.navigate('ItemDetail', { itemId: item.id });
    }
  }

  function handleLongPress(): void {
    hapticFeedback.playImpact();
    onToggle(item.id);
  }

  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      label={[item.name, STATUS_LABELS[item.status], ...details]
        .filter(Boolean)
        .join(', ')}
      aria-checked={isChecked}
      onPress={handlePress}
      onLongPress={handleLongPress}
      style={style}
    >
      {children}
    </Touchable>
  );
}
