import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DISPOSAL_ICONS, DISPOSAL_LABELS } from '@app/constants/disposalLabels';
import { DISPOSAL_METHODS, type DisposalMethod } from '@app/domain/disposal';
import { RADIUS } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { SheetLayout } from './overlays/SheetLayout';
import { Touchable } from './Touchable';

// Above this text scale, a label no longer fits a third of the width.
const MAX_THREE_COLUMN_FONT_SCALE = 1.1;

type Props = {
  message?: string;
  /** Receives no method when the user skips. */
  onClose(disposalMethod?: DisposalMethod): void;
};

export function DisposalSheet({ message, onClose }: Props): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const optionStyle = [
    styles.option,
    fontScale > MAX_THREE_COLUMN_FONT_SCALE && styles.wideOption,
  ];
  return (
    <SheetLayout title="Where did it go?" message={message}>
      <View style={styles.grid}>
        {DISPOSAL_METHODS.map(method => (
          <Touchable
            key={method}
            label={DISPOSAL_LABELS[method]}
            onPress={() => onClose(method)}
            style={[optionStyle, { backgroundColor: colors.surface }]}
          >
            <Icon
              name={DISPOSAL_ICONS[method]}
              size={30}
              color={colors.accent}
            />
            <AppText variant="callout" weight="semibold" style={styles.label}>
              {DISPOSAL_LABELS[method]}
            </AppText>
          </Touchable>
        ))}
        <Touchable label="Skip" onPress={() => onClose()} style={optionStyle}>
          <AppText variant="callout" weight="semibold" tone="accent">
            Skip
          </AppText>
        </Touchable>
      </View>
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  option: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 96,
    paddingVertical: 12,
    borderRadius: RADIUS.card,
  },
  wideOption: { flexBasis: '45%' },
  label: { textAlign: 'center' },
});
