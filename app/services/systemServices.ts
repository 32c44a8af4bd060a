import type { ThemePreference } from '@app/domain/settings';

export type Unsubscribe = () => void;

export type Clock = { getNow(): Date };

export type AppInfo = {
  version: string;
  buildNumber: string;
  /** The ISO 4217 code for the phone's region, if it has one. */
  regionCurrencyCode: string | null;
};

export type AppLifecycle = {
  onForeground(listener: () => void): Unsubscribe;
  /** Reports leaving the foreground, after which timers may never fire. */
  onBackground(listener: () => void): Unsubscribe;
};

export type SystemUi = {
  /** Makes native alerts, pickers and the keyboard follow `theme`. */
  setTheme(theme: ThemePreference): void;
  hideLaunchScreen(): void;
  /** Opens this app's page in the system settings. */
  openAppSettings(): void;
};

export type CrashReporter = {
  /** Never throws, and never sends user text. */
  captureException(error: unknown): void;
};

export type KeyValueStorage = {
  getValue(key: string): Promise<string | null>;
  setValue(key: string, value: string): Promise<void>;
};

export type NetworkMonitor = {
  /** Calls `listener` with the current state, and again on every change. */
  onConnectivityChange(listener: (isOnline: boolean) => void): Unsubscribe;
};

export type HapticFeedback = {
  playSelection(): void;
  playImpact(): void;
};
