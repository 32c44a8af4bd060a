import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { Icon } from '@app/components/Icon';
import { SPACING } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

import type { LibraryPicker } from '../hooks/useLibraryPicker';

type Props = {
  title: string;
  message: string;
  action: { label: string; onPress(): void };
  libraryPicker: LibraryPicker;
};

/** Replaces the viewfinder when the camera cannot be used. */
export function CameraNotice({
  title,
  message,
  action,
  libraryPicker,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        illustration={
          <Icon name="camera-off" size={48} color={colors.textSecondary} />
        }
        title={title}
        message={message}
        action={{
          label: 'Choose from library',
          isBusy: libraryPicker.isPicking,
          onPress: libraryPicker.openLibrary,
        }}
      >
        <Button {...action} variant="plain" />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.screenMargin },
});
