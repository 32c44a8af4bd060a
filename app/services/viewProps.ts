/**
 * Mounted while a picker is open, below the row that opened it. It draws inline
 * on iOS. On Android it opens the system dialog and draws nothing.
 */
export type DateTimePickerProps = {
  mode: 'date' | 'time';
  /** Only the local date or time components are meaningful. */
  value: Date;
  onChange(value: Date): void;
  /** Asks the parent to unmount the picker. */
  onClose(): void;
};

export type AdBannerProps = {
  /** Reports that the ad failed to load or was refused. */
  onError(): void;
};
