import { create } from 'zustand';
import type { Services } from '../services';

const LOCK_KEY = 'lock';

export type LockStorage = Pick<Services, 'biometrics' | 'secureStorage'>;

export interface PasswordHash {
  salt: string;
  digest: string;
  /** Digests, with the same salt, of new passwords whose change request got no definite response. */
  unconfirmedDigests?: string[];
}

/** Kept in the keychain from login until the session ends, so a restart does not reset the counts. */
export interface LockRecord {
  isEnabled: boolean;
  passwordHash: PasswordHash;
  biometricFailureCount: number;
  passwordFailureCount: number;
}

interface LockState {
  record: LockRecord | null;
  isLocked: boolean;
  /** Whether the user has left the app. A biometric prompt must wait for the return. */
  isSuspended: boolean;
}

export const useLock = create<LockState>(() => ({ record: null, isLocked: false, isSuspended: false }));

export async function restoreLock({ secureStorage }: LockStorage): Promise<void> {
  const record = JSON.parse((await secureStorage.getItem(LOCK_KEY)) ?? 'null') as LockRecord | null;
  useLock.setState({ record, isLocked: record?.isEnabled ?? false });
}

/** Gives a new session a disabled lock. */
export async function initializeLock({ secureStorage }: LockStorage, passwordHash: PasswordHash): Promise<void> {
  const record = { isEnabled: false, passwordHash, biometricFailureCount: 0, passwordFailureCount: 0 };
  await secureStorage.setItem(LOCK_KEY, JSON.stringify(record));
  useLock.setState({ record, isLocked: false });
}

/** Does nothing once the session has ended. */
export async function updateLock({ secureStorage }: LockStorage, changes: Partial<LockRecord>): Promise<void> {
  const { record } = useLock.getState();
  if (record) {
    const updatedRecord = { ...record, ...changes };
    await secureStorage.setItem(LOCK_KEY, JSON.stringify(updatedRecord));
    useLock.setState(state => ({ record: state.record && updatedRecord }));
  }
}

export async function clearLock({ biometrics, secureStorage }: LockStorage): Promise<void> {
  useLock.setState({ record: null, isLocked: false });
  await secureStorage.removeItem(LOCK_KEY);
  await biometrics.disable();
}
