import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { STATUS_ICONS, STATUS_LABELS } from '@app/constants/statusLabels';
import type { ItemStatus } from '@app/domain/status';
import { RADIUS } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

import { AppText } from './AppText';
import { Icon } from './Icon';

type Props = { status: ItemStatus };

export function StatusBadge({ status }: Props): ReactElement {
  const { colors, getStatusColors } = useTheme();
  const { text, tint } = getStatusColors(status);
  // The gray tint is invisible on the screen's background.
  const backgroundColor = status === 'organized' ? colors.fill : tint;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Icon name={STATUS_ICONS[status]} size={13} color={text} />
      <AppText variant="footnote" weight="semibold" style={{ color: text }}>
        {STATUS_LABELS[status]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
});
