import { AppError } from '../../../lib/AppError';
import type { BiometricPrompt, BiometricResult, Services } from '../../../services';
import { updateLock, useLock } from '../../../session';
import { endSession } from '../api';
import { verifyPassword } from './passwordHash';

export const MAX_BIOMETRIC_FAILURE_COUNT = 3;
const MAX_PASSWORD_FAILURE_COUNT = 5;

export async function enableLock(services: Services, prompt: BiometricPrompt): Promise<void> {
  if (!useLock.getState().record) {
    throw new AppError('lock_needs_login', 'The session has no password hash for the fallback.');
  }
  const result = await services.biometrics.enable(prompt);
  if (result === 'success') {
    await updateLock(services, { isEnabled: true });
  } else if (result === 'unavailable') {
    // Profile hides the switch on such a phone, so the user could not turn the lock off.
    await disableLock(services);
    throw new AppError('lock_unavailable', 'No biometric is enrolled.');
  } else if (result !== 'cancelled' && !useLock.getState().record?.isEnabled) {
    throw new AppError('lock_not_confirmed', `The biometric prompt ended with result "${result}".`);
  }
}

export async function disableLock(services: Services): Promise<void> {
  await updateLock(services, { isEnabled: false });
  await services.biometrics.disable();
}

export async function unlockWithBiometrics(services: Services, prompt: BiometricPrompt): Promise<BiometricResult> {
  const failureCount = useLock.getState().record?.biometricFailureCount ?? MAX_BIOMETRIC_FAILURE_COUNT;
  if (failureCount >= MAX_BIOMETRIC_FAILURE_COUNT) {
    return 'locked_out';
  }
  const result = await services.biometrics.authenticate(prompt);
  if (result === 'success') {
    await releaseLock(services);
  } else if (result === 'failed' || result === 'locked_out') {
    const biometricFailureCount = result === 'failed' ? failureCount + 1 : MAX_BIOMETRIC_FAILURE_COUNT;
    await updateLock(services, { biometricFailureCount });
  }
  return result;
}

/** Needs no connection. Rejects for a wrong password, and ends the session at the fifth. */
export async function unlockWithPassword(services: Services, password: string): Promise<void> {
  const { record } = useLock.getState();
  if (record && record.passwordFailureCount < MAX_PASSWORD_FAILURE_COUNT) {
    // Counted before the check, so that killing the app cannot erase a guess.
    const passwordFailureCount = record.passwordFailureCount + 1;
    await updateLock(services, { passwordFailureCount });
    if (await verifyPassword(password, record.passwordHash)) {
      return releaseLock(services);
    }
    const attemptsLeft = MAX_PASSWORD_FAILURE_COUNT - passwordFailureCount;
    if (attemptsLeft > 0) {
      throw new AppError('lock_password_wrong', 'password does not match passwordHash.', { attemptsLeft });
    }
  }
  await endSession(services);
  throw new AppError('lock_attempts_exhausted', `passwordFailureCount reached ${MAX_PASSWORD_FAILURE_COUNT}.`);
}

async function releaseLock(services: Services): Promise<void> {
  await updateLock(services, { biometricFailureCount: 0, passwordFailureCount: 0 });
  // The user may have left the app while the check ran.
  useLock.setState(({ isLocked, isSuspended }) => ({ isLocked: isLocked && isSuspended }));
}
