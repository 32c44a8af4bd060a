import type { ComponentType, PropsWithChildren } from 'react';

import type { DialogPresenter } from './DialogPresenter';
import type { FileStorage } from './FileStorage';
import type {
  DocumentPicker,
  ShareSheet,
  ZipArchiver,
} from './fileTransferServices';
import type {
  CameraViewProps,
  ImageResizer,
  PhotoPicker,
} from './photoServices';
import type { ReminderScheduler } from './ReminderScheduler';
import type { SqlDatabase } from './SqlDatabase';
import type {
  AppInfo,
  AppLifecycle,
  Clock,
  CrashReporter,
  HapticFeedback,
  KeyValueStorage,
  NetworkMonitor,
  SystemUi,
} from './systemServices';
import type { AdBannerProps, DateTimePickerProps } from './viewProps';

/** Everything that the app needs from the device. Each entry point supplies its own. */
export type AppServices = {
  openDatabase(): Promise<SqlDatabase>;
  appInfo: AppInfo;
  appLifecycle: AppLifecycle;
  clock: Clock;
  crashReporter: CrashReporter;
  dialogPresenter: DialogPresenter;
  documentPicker: DocumentPicker;
  fileStorage: FileStorage;
  hapticFeedback: HapticFeedback;
  imageResizer: ImageResizer;
  keyValueStorage: KeyValueStorage;
  networkMonitor: NetworkMonitor;
  photoPicker: PhotoPicker;
  reminderScheduler: ReminderScheduler;
  shareSheet: ShareSheet;
  systemUi: SystemUi;
  zipArchiver: ZipArchiver;
  AdBanner: ComponentType<AdBannerProps>;
  CameraView: ComponentType<CameraViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
};
