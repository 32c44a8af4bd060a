import type { ComponentType, PropsWithChildren } from 'react';

export type ConfirmationOptions = {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
};

export type MenuAction = {
  label: string;
  isDestructive?: boolean;
  /** Marks the current value in a menu of choices. */
  isSelected?: boolean;
  onSelect(): void;
};

export type MenuOptions = { title?: string; actions: MenuAction[] };

export type DialogPresenter = {
  /** Wraps the app inside the theme provider. */
  Host: ComponentType<PropsWithChildren>;
  /** Shows the platform's alert. Resolves to whether the user confirmed. */
  requestConfirmation(options: ConfirmationOptions): Promise<boolean>;
  /** Shows an action sheet, and adds Cancel to it. */
  showMenu(options: MenuOptions): void;
};
