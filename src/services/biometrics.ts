/** `unavailable` means that no biometric is enrolled any more, or that the enrolled set has changed. */
export type BiometricResult = 'success' | 'failed' | 'cancelled' | 'locked_out' | 'unavailable';

export interface BiometricPrompt {
  title: string;
  cancelLabel: string;
}

export interface Biometrics {
  /** Resolves with null when the phone has no usable biometric hardware. */
  getKind(): Promise<'face' | 'fingerprint' | null>;
  enable(prompt: BiometricPrompt): Promise<BiometricResult>;
  authenticate(prompt: BiometricPrompt): Promise<BiometricResult>;
  disable(): Promise<void>;
}
