import { createContext, useContext } from 'react';
import type { BillingService } from './billing';
import type { Biometrics } from './biometrics';
import type { Calendar } from './calendar';
import type { ImagePicker, ImageResizer, SharedImages, TextRecognition } from './images';
import type { FilePicker } from './pickedFiles';
import type { Files, KeyValueStorage, SecureStorage } from './storage';
import type {
  AppLifecycle,
  Clipboard,
  Connectivity,
  CrashReporter,
  DatePicker,
  DeviceInfo,
  Haptics,
  Links,
  Sharing,
} from './system';

export type * from './billing';
export type * from './biometrics';
export type * from './calendar';
export type * from './images';
export type { FilePicker, PickedFile } from './pickedFiles';
export type * from './storage';
export type * from './system';

/** Every device capability that the app uses. Only an entry point chooses the implementations. */
export interface Services {
  appLifecycle: AppLifecycle;
  billing: BillingService;
  biometrics: Biometrics;
  calendar: Calendar;
  clipboard: Clipboard;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  DatePicker: DatePicker;
  deviceInfo: DeviceInfo;
  filePicker: FilePicker;
  files: Files;
  haptics: Haptics;
  imagePicker: ImagePicker;
  imageResizer: ImageResizer;
  keyValueStorage: KeyValueStorage;
  links: Links;
  secureStorage: SecureStorage;
  sharedImages: SharedImages;
  sharing: Sharing;
  textRecognition: TextRecognition;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices was called outside ServicesContext.');
  }
  return services;
}
