import { createStore, type StoreApi } from 'zustand';
import type { BiometricResult, CalendarEntry, Services } from '../../src/services';
import { createEmitter } from './emitter';
import { type BillingOutcome, createFakeBilling } from './fakeBilling';
import { createMemoryFiles, createMemoryStorage } from './memoryStorage';

/** What the simulated phone and its user do. */
export interface DeviceSettings {
  isAirplaneMode: boolean;
  isForeground: boolean;
  biometricResult: BiometricResult | 'no_hardware';
  isPhotoAccessAllowed: boolean;
  isCalendarAccessAllowed: boolean;
  billingOutcome: BillingOutcome;
}

/** Something that the app handed to the system, such as copied text or a shared file. */
export interface DeviceOutput {
  kind: 'clipboard' | 'share' | 'shareFile' | 'url' | 'settings' | 'calendar' | 'crash' | 'identity';
  value: string;
}

export interface FakeDevice {
  services: Services;
  settings: StoreApi<DeviceSettings>;
  outputs: StoreApi<DeviceOutput[]>;
  shareImage(uri: string): void;
  openLink(url: string): void;
}

const DEFAULT_SETTINGS: DeviceSettings = {
  isAirplaneMode: false,
  isForeground: true,
  biometricResult: 'success',
  isPhotoAccessAllowed: true,
  isCalendarAccessAllowed: true,
  billingOutcome: 'success',
};

/** In-memory stand-ins for every service. `chooseImage` stands for the user in the gallery. */
export function createFakeDevice(chooseImage: () => Promise<string | null> = async () => null): FakeDevice {
  const settings = createStore(() => DEFAULT_SETTINGS);
  const outputs = createStore<DeviceOutput[]>(() => []);
  const sharedImages = createEmitter<string>();
  const links = createEmitter<string>();
  const calendarEntries = new Map<string, CalendarEntry>();

  function recordOutput(kind: DeviceOutput['kind'], value: string): void {
    outputs.setState(previous => [...previous, { kind, value }], true);
  }

  async function getBiometricResult(): Promise<BiometricResult> {
    const { biometricResult } = settings.getState();
    return biometricResult === 'no_hardware' ? 'unavailable' : biometricResult;
  }

  function observeSetting(name: 'isAirplaneMode' | 'isForeground', listener: (value: boolean) => void): () => void {
    return settings.subscribe((current, previous) => current[name] !== previous[name] && listener(current[name]));
  }

  const services: Services = {
    appLifecycle: { subscribe: listener => observeSetting('isForeground', listener) },
    billing: createFakeBilling(() => settings.getState().billingOutcome),
    biometrics: {
      getKind: async () => (settings.getState().biometricResult === 'no_hardware' ? null : 'fingerprint'),
      enable: getBiometricResult,
      authenticate: getBiometricResult,
      disable: async () => {},
    },
    calendar: {
      async saveEntry(entry, existingEntryId) {
        if (!settings.getState().isCalendarAccessAllowed) {
          return { status: 'denied' };
        }
        const entryId = existingEntryId ?? String(calendarEntries.size + 1);
        calendarEntries.set(entryId, entry);
        recordOutput('calendar', `${entryId}: ${entry.title}`);
        return { status: 'saved', entryId };
      },
    },
    clipboard: { copyText: text => recordOutput('clipboard', text) },
    connectivity: {
      subscribe(listener) {
        listener(!settings.getState().isAirplaneMode);
        return observeSetting('isAirplaneMode', isAirplaneMode => listener(!isAirplaneMode));
      },
    },
    crashReporter: {
      setIdentity: (userId, orgId) => recordOutput('identity', JSON.stringify({ userId, orgId })),
      reportError: error => recordOutput('crash', String(error)),
    },
    DatePicker: () => null,
    deviceInfo: { getDeviceId: async () => 'fake-device', getAppVersion: () => '0.1.0' },
    filePicker: { pickFile: async () => null, removeCopy: async () => {} },
    files: createMemoryFiles(),
    haptics: { trigger: () => {} },
    imagePicker: {
      async pickImage() {
        if (!settings.getState().isPhotoAccessAllowed) {
          return { status: 'denied' };
        }
        const uri = await chooseImage();
        return uri ? { status: 'picked', uri } : { status: 'cancelled' };
      },
    },
    imageResizer: { downscaleImage: async uri => uri },
    keyValueStorage: createMemoryStorage(),
    links: {
      async openUrl(url) {
        recordOutput('url', url);
        return true;
      },
      openSettings: async () => recordOutput('settings', 'App settings'),
      subscribe: links.subscribe,
    },
    secureStorage: createMemoryStorage(),
    sharedImages,
    sharing: {
      shareText: async text => recordOutput('share', text),
      shareFile: async uri => recordOutput('shareFile', uri),
    },
    textRecognition: { recognizeText: async () => [] },
  };
  return { services, settings, outputs, shareImage: sharedImages.emit, openLink: links.emit };
}
