import type {
  ComponentProps,
  PropsWithChildren,
  ReactElement,
  ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';

type Props = PropsWithChildren<{
  illustration: ReactNode;
  title: string;
  message: string;
  action?: ComponentProps<typeof Button>;
}>;

/** Centers itself in a scrolling parent. `children` follow the action. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.container}>
      {illustration}
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      <AppText tone="textSecondary" style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 16,
  },
  title: { marginTop: 20, fontSize: 24, textAlign: 'center' },
  message: { maxWidth: 320, marginTop: 8, textAlign: 'center' },
  action: { minWidth: 240, maxWidth: '100%', marginTop: 20 },
});
