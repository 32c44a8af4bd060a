import {
  type PropsWithChildren,
  type ReactElement,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import type { DialogPresenter } from '@app/services/DialogPresenter';
import { useTheme } from '@app/theme/ThemeProvider';

import { createEmitter } from '../createEmitter';
import { ActionMenu } from './ActionMenu';
import { AlertDialog } from './AlertDialog';

/** Draws alerts and action sheets as ordinary views, for the preview and the screen tests. */
export function createDialogPresenter(): DialogPresenter {
  const { emit: showDialog, subscribe } = createEmitter<ReactElement | null>();

  function Host({ children }: PropsWithChildren): ReactElement {
    const { colors } = useTheme();
    const [dialog, setDialog] = useState<ReactElement | null>(null);
    useLayoutEffect(() => subscribe(setDialog), []);
    return (
      <>
        <View aria-hidden={dialog !== null} style={styles.content}>
          {children}
        </View>
        {dialog && (
          <View
            style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
          >
            {dialog}
          </View>
        )}
      </>
    );
  }

  return {
    Host,
    requestConfirmation: options =>
      new Promise(resolve => {
        function closeAlert(isConfirmed: boolean): void {
          showDialog(null);
          resolve(isConfirmed);
        }
        showDialog(<AlertDialog {...options} onClose={closeAlert} />);
      }),
    showMenu: options =>
      showDialog(<ActionMenu {...options} onClose={() => showDialog(null)} />),
  };
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
