import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { CheckIndicator } from '@app/components/CheckIndicator';
import { hasEqualItemProps } from '@app/components/hasEqualItemProps';
import { ItemPhoto } from '@app/components/ItemPhoto';
import { StatusIcon } from '@app/components/StatusIcon';
import { RADIUS } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

import { ItemTouchable, type SelectableItemProps } from './ItemTouchable';

/** Half of the gap between two columns. */
export const TILE_PADDING = 5;

export const ItemTile = memo(function ItemTile({
  item,
  isChecked,
  onToggle,
}: SelectableItemProps): ReactElement {
  const { colors } = useTheme();
  const badgeStyle = [styles.badge, { backgroundColor: colors.surface }];
  return (
    <ItemTouchable
      item={item}
      isChecked={isChecked}
      onToggle={onToggle}
      style={styles.tile}
    >
      <View>
        <ItemPhoto photoPath={item.photoPath} style={styles.photo} />
        {isChecked && (
          <View
            style={[
              StyleSheet.absoluteFill,
              styles.outline,
              { borderColor: colors.accent },
            ]}
          />
        )}
        {isChecked === false && (
          <View style={[styles.badge, styles.checkBadge, styles.emptyCheck]} />
        )}
        {isChecked && (
          <View style={[badgeStyle, styles.checkBadge]}>
            <CheckIndicator isChecked={isChecked} />
          </View>
        )}
        {item.status !== 'stored' && (
          <View style={[badgeStyle, styles.statusBadge]}>
            <StatusIcon status={item.status} size={15} />
          </View>
        )}
      </View>
      <AppText
        variant="footnote"
        weight="medium"
        numberOfLines={2}
        style={styles.name}
      >
        {item.name}
      </AppText>
    </ItemTouchable>
  );
}, hasEqualItemProps);

const styles = StyleSheet.create({
  tile: { gap: 5, paddingHorizontal: TILE_PADDING, paddingBottom: 13 },
  photo: { width: '100%', aspectRatio: 1, borderRadius: RADIUS.photo },
  outline: { borderWidth: 3, borderRadius: RADIUS.photo },
  badge: {
    position: 'absolute',
    top: 6,
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: RADIUS.pill,
  },
  checkBadge: { left: 6 },
  // Fixed colors, because it lies on a photo in both themes.
  emptyCheck: {
    borderWidth: 2,
    borderColor: 'white',
    backgroundColor: 'rgba(0, 0, 0, 0.25)',
  },
  statusBadge: { right: 6 },
  name: { paddingHorizontal: 2 },
});
