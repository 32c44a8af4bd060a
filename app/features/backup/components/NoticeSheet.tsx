import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@app/components/EmptyState';
import { IconCircle } from '@app/components/IconCircle';
import { useAnnouncement } from '@app/components/useAnnouncement';
import { SPACING } from '@app/theme/theme';

export type Notice = { title: string; message: string; isWarning: boolean };

type Props = Notice & { onClose(): void };

export function NoticeSheet({
  title,
  message,
  isWarning,
  onClose,
}: Props): ReactElement {
  useAnnouncement(title);
  return (
    <View role="dialog" aria-label={title} style={styles.sheet}>
      <EmptyState
        illustration={
          <IconCircle
            icon={isWarning ? 'file-alert' : 'check-bold'}
            isWarning={isWarning}
          />
        }
        title={title}
        message={message}
        action={{ label: isWarning ? 'OK' : 'Done', onPress: onClose }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { paddingTop: 12, paddingHorizontal: SPACING.screenMargin },
});
