import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { Button } from '@app/components/Button';
import type { ConfirmationOptions } from '@app/services/DialogPresenter';
import { useTheme } from '@app/theme/ThemeProvider';

type Props = ConfirmationOptions & { onClose(isConfirmed: boolean): void };

export function AlertDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onClose,
}: Props): ReactElement {
  const { colors, scheme } = useTheme();
  const buttonStyle = [
    styles.button,
    { backgroundColor: scheme === 'dark' ? colors.fill : colors.background },
  ];
  return (
    <View
      role="alertdialog"
      aria-label={title}
      style={[
        styles.dialog,
        { backgroundColor: colors.surface, borderColor: colors.overlayOutline },
      ]}
    >
      <View style={styles.texts}>
        <AppText role="heading" weight="semibold">
          {title}
        </AppText>
        <AppText variant="callout" tone="textSecondary">
          {message}
        </AppText>
      </View>
      <View style={styles.buttons}>
        <Button
          label={cancelLabel}
          variant="plain"
          onPress={() => onClose(false)}
          style={buttonStyle}
        />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={() => onClose(true)}
          style={isDestructive ? buttonStyle : styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dialog: {
    gap: 14,
    width: '90%',
    maxWidth: 304,
    margin: 'auto',
    padding: 16,
    borderWidth: 1,
    borderRadius: 26,
  },
  texts: { gap: 6, padding: 6 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: 8 },
  button: { flexGrow: 1, minWidth: 120, minHeight: 46 },
});
