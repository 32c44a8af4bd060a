import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@app/components/Icon';
import { ListRow } from '@app/components/ListRow';
import { Separator } from '@app/components/Separator';
import type { ImportWarning } from '@app/domain/spreadsheet/importWarning';
import { RADIUS } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

import { describeWarning } from '../describeWarning';

type Props = { warning: ImportWarning; isFirst: boolean; isLast: boolean };

/** One row of a virtualized inset group. */
export function WarningRow({ warning, isFirst, isLast }: Props): ReactElement {
  const { colors, getStatusColors } = useTheme();
  const iconColor = getStatusColors('to_organize').graphic;
  return (
    <View
      style={[
        { backgroundColor: colors.surface },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <Separator inset={56} />}
      <ListRow
        {...describeWarning(warning)}
        leading={<Icon name="alert" size={22} color={iconColor} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  first: {
    marginTop: 7,
    borderTopLeftRadius: RADIUS.section,
    borderTopRightRadius: RADIUS.section,
  },
  last: {
    borderBottomLeftRadius: RADIUS.section,
    borderBottomRightRadius: RADIUS.section,
  },
});
