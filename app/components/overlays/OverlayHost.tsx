import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { createId } from '@app/domain/id';

import {
  OverlayContext,
  type Overlays,
  type ToastOptions,
} from './OverlayContext';
import { ProgressDialog } from './ProgressDialog';
import { Sheet } from './Sheet';
import { Toast } from './Toast';

type ToastState = ToastOptions & { id: string; hideToast(): void };

type SheetState = {
  id: string;
  content: ReactNode;
  isOpen: boolean;
  dismissSheet(): void;
};

type ProgressState = { title: string; percent: number };

type Props = PropsWithChildren<{
  /** The height of a bottom bar that toasts must clear, without the safe area. */
  bottomBarHeight?: number;
}>;

/** Shows one toast, one sheet and one progress dialog above `children`. */
export function OverlayHost({
  bottomBarHeight = 0,
  children,
}: Props): ReactElement {
  const parentOverlays = useContext(OverlayContext);
  const [toast, setToast] = useState<ToastState | null>(null);
  const [sheet, setSheet] = useState<SheetState | null>(null);
  const [progress, setProgress] = useState<ProgressState | null>(null);

  const overlays = useMemo<Overlays>(() => {
    function showToast(options: ToastOptions): () => void {
      const id = createId();
      function hideToast(): void {
        setToast(current => (current?.id === id ? null : current));
      }
      setToast({ ...options, id, hideToast });
      return hideToast;
    }

    function showSheet<Result>(
      renderContent: (closeSheet: (result?: Result) => void) => ReactNode,
    ): Promise<Result | undefined> {
      const id = createId();
      Keyboard.dismiss();
      return new Promise(resolve => {
        function closeSheet(result?: Result): void {
          setSheet(current =>
            current?.id === id ? { ...current, isOpen: false } : current,
          );
          resolve(result);
        }
        setSheet({
          id,
          content: renderContent(closeSheet),
          isOpen: true,
          dismissSheet: () => closeSheet(),
        });
      });
    }

    async function runWithProgress<Result>(
      title: string,
      task: (onProgress: (fraction: number) => void) => Promise<Result>,
    ): Promise<Result> {
      let lastPercent = 0;
      function updateProgress(fraction: number): void {
        const percent = Math.round(fraction * 100);
        // A task can report once per file, and a native event can arrive after it ends.
        if (percent > lastPercent) {
          lastPercent = percent;
          setProgress(current => current && { ...current, percent });
        }
      }
      setToast(null);
      setProgress({ title, percent: 0 });
      try {
        return await task(updateProgress);
      } finally {
        setProgress(null);
      }
    }

    return {
      showToast,
      showRootToast: parentOverlays?.showRootToast ?? showToast,
      hideCurrentToast: () => setToast(null),
      showSheet,
      runWithProgress,
    };
  }, [parentOverlays]);

  // On Android, the parent's toast would cover the bottom of this modal.
  useEffect(() => parentOverlays?.hideCurrentToast(), [parentOverlays]);

  return (
    <OverlayContext value={overlays}>
      <View style={styles.host}>
        {/* Never flattened: reparenting the screen would reset its native views. */}
        <View
          collapsable={false}
          aria-hidden={progress !== null || sheet?.isOpen}
          style={styles.host}
        >
          {children}
        </View>
        {toast && (
          <Toast
            key={toast.id}
            message={toast.message}
            action={toast.action}
            bottomOffset={bottomBarHeight}
            onHide={toast.hideToast}
          />
        )}
        {sheet && (
          <Sheet
            key={sheet.id}
            isOpen={sheet.isOpen}
            onDismiss={sheet.dismissSheet}
            onClosed={() =>
              setSheet(current => (current?.id === sheet.id ? null : current))
            }
          >
            {sheet.content}
          </Sheet>
        )}
        {progress && <ProgressDialog {...progress} />}
      </View>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1 },
});
