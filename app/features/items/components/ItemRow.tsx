import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { CheckIndicator } from '@app/components/CheckIndicator';
import { hasEqualItemProps } from '@app/components/hasEqualItemProps';
import { Icon } from '@app/components/Icon';
import { ItemPhoto } from '@app/components/ItemPhoto';
import { Separator } from '@app/components/Separator';
import { StatusBadge } from '@app/components/StatusBadge';
import { StatusIcon } from '@app/components/StatusIcon';
import { useSpace } from '@app/hooks/useSpaces';
import { useToday } from '@app/hooks/useToday';
import { RADIUS } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

import { CONTAINER_ICON } from '../containerIcon';
import { describeItemActivity } from '../describeItemActivity';
import { ItemTouchable, type SelectableItemProps } from './ItemTouchable';

type Props = SelectableItemProps & {
  statusDisplay: 'badge' | 'icon' | 'none';
  isFirst: boolean;
  isLast: boolean;
};

export const ItemRow = memo(function ItemRow({
  item,
  isChecked,
  onToggle,
  statusDisplay,
  isFirst,
  isLast,
}: Props): ReactElement {
  const { colors } = useTheme();
  const spaceName = useSpace(item.spaceId)?.name ?? '';
  const activity = describeItemActivity(item, useToday());
  return (
    <ItemTouchable
      item={item}
      isChecked={isChecked}
      onToggle={onToggle}
      details={[spaceName, item.containerName, activity]}
      style={[
        styles.row,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
        { backgroundColor: colors.surface },
      ]}
    >
      {isChecked !== undefined && <CheckIndicator isChecked={isChecked} />}
      <ItemPhoto
        photoPath={item.photoPath}
        placeholderSize={22}
        style={styles.photo}
      />
      <View style={styles.body}>
        {!isFirst && (
          <View style={styles.separator}>
            <Separator />
          </View>
        )}
        <View style={styles.content}>
          <View style={styles.texts}>
            <AppText weight="medium" numberOfLines={2}>
              {item.name}
            </AppText>
            <AppText variant="footnote" tone="textSecondary">
              {spaceName} · {activity}
            </AppText>
            {item.containerName !== '' && (
              <View style={styles.containerLine}>
                <Icon
                  name={CONTAINER_ICON}
                  size={14}
                  color={colors.textSecondary}
                />
                <AppText
                  variant="footnote"
                  tone="textSecondary"
                  numberOfLines={1}
                  style={styles.texts}
                >
                  {item.containerName}
                </AppText>
              </View>
            )}
          </View>
          {statusDisplay === 'badge' && <StatusBadge status={item.status} />}
          {statusDisplay === 'icon' && <StatusIcon status={item.status} />}
        </View>
      </View>
    </ItemTouchable>
  );
}, hasEqualItemProps);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingLeft: 14 },
  firstRow: {
    borderTopLeftRadius: RADIUS.section,
    borderTopRightRadius: RADIUS.section,
  },
  lastRow: {
    borderBottomLeftRadius: RADIUS.section,
    borderBottomRightRadius: RADIUS.section,
  },
  photo: { width: 52, height: 52, borderRadius: RADIUS.photo },
  body: { flex: 1 },
  // Out of the flow: FlashList ignores a hairline change in a recycled row's height.
  separator: { position: 'absolute', top: 0, left: 0, right: 0 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 70,
    paddingRight: 12,
    paddingVertical: 6,
  },
  texts: { flex: 1 },
  containerLine: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
