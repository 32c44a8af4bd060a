import { createContext, type ReactNode, useContext } from 'react';

export type ToastOptions = {
  message: string;
  action?: { label: string; onPress(): void };
};

export type Overlays = {
  /** Replaces the current toast. Returns a function that hides this one early. */
  showToast(options: ToastOptions): () => void;
  /** Like `showToast`, but beneath the enclosing modal, so it outlasts the modal closing. */
  showRootToast(options: ToastOptions): () => void;
  hideCurrentToast(): void;
  /** Resolves to the value given to `closeSheet`, or to undefined if the user dismisses the sheet. */
  showSheet<Result>(
    renderContent: (closeSheet: (result?: Result) => void) => ReactNode,
  ): Promise<Result | undefined>;
  /** Blocks the screen with a progress dialog until `task` settles. `fraction` is from 0 to 1. */
  runWithProgress<Result>(
    title: string,
    task: (onProgress: (fraction: number) => void) => Promise<Result>,
  ): Promise<Result>;
};

export const OverlayContext = createContext<Overlays | null>(null);

export function useOverlays(): Overlays {
  const overlays = useContext(OverlayContext);
  if (!overlays) {
    throw new Error('useOverlays requires an OverlayHost ancestor');
  }
  return overlays;
}
