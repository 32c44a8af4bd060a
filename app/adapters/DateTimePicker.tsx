import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '@app/services/viewProps';
import { useTheme } from '@app/theme/ThemeProvider';

function InlinePicker({
  mode,
  value,
  onChange,
}: DateTimePickerProps): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <NativeDateTimePicker
      mode={mode}
      value={value}
      display={mode === 'date' ? 'inline' : 'spinner'}
      accentColor={colors.accent}
      themeVariant={scheme}
      onValueChange={(_event, selectedValue) => onChange(selectedValue)}
      style={styles.inlinePicker}
    />
  );
}

function DialogPicker({
  mode,
  value,
  onChange,
  onClose,
}: DateTimePickerProps): null {
  const { colors } = useTheme();

  // Effect events read the latest props, so a re-render does not reset the open dialog.
  const closePicker = useEffectEvent(() => onClose());
  const confirmValue = useEffectEvent((selectedValue: Date) => {
    onChange(selectedValue);
    onClose();
  });
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      positiveButton: { textColor: colors.accent },
      negativeButton: { textColor: colors.accent },
      onValueChange: (_event, selectedValue) => confirmValue(selectedValue),
      onDismiss: () => closePicker(),
      onError: () => closePicker(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? (
    <DialogPicker {...props} />
  ) : (
    <InlinePicker {...props} />
  );
}

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: 'center' },
});
