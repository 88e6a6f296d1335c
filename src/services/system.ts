import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

export interface Connectivity {
  /** Reports the current state and each change. An unknown state counts as connected. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  /** On Android, a picker, share sheet or permission dialog also counts as leaving the foreground. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Links {
  /** Resolves with false if no app can open `url`. */
  openUrl(url: string): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Reports each `mandali://` link, including the one that launched the app. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}

/** Both methods also resolve when the user dismisses the share sheet. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  /** `uri` must be a file of the `cache` area. */
  shareFile(uri: string, mimeType: string): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): void;
}

export interface Haptics {
  trigger(kind: 'selection' | 'success' | 'error'): void;
}

export interface DeviceInfo {
  getDeviceId(): Promise<string>;
  getAppVersion(): string;
}

export interface CrashReporter {
  setIdentity(userId: string | null, orgId: string | null): void;
  reportError(error: Error): void;
}

/** The dates are in the phone's time zone. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  locale: string;
  colorScheme: 'light' | 'dark';
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(value: Date): void;
  onCancel(): void;
}

/** A modal that is open for as long as it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;
