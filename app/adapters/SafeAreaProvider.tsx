import type { PropsWithChildren, ReactElement } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider as NativeSafeAreaProvider,
} from 'react-native-safe-area-context';

export function SafeAreaProvider({
  children,
}: PropsWithChildren): ReactElement {
  // Without `initialMetrics`, the first frame is blank while the insets are measured.
  return (
    <NativeSafeAreaProvider initialMetrics={initialWindowMetrics}>
      {children}
    </NativeSafeAreaProvider>
  );
}
