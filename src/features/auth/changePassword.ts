import { ApiError, updatePassword } from '../../api';
import { getErrorCode } from '../../lib/AppError';
import type { Services } from '../../services';
import { updateLock, useLock } from '../../session';
import { addUnconfirmedPassword, hashPassword, isUnconfirmedPassword, verifyPassword } from './lock/passwordHash';

interface PasswordChange {
  currentPassword: string;
  newPassword: string;
}

/** If no response arrives, either password may be the account's, so the lock accepts both until a change succeeds. */
export async function changePassword(services: Services, change: PasswordChange): Promise<void> {
  const { currentPassword, newPassword } = change;
  const previousHash = useLock.getState().record?.passwordHash;
  // Without this check, anyone holding the unlocked phone could add a password to the lock while offline.
  if (previousHash && (await verifyPassword(currentPassword, previousHash))) {
    await updateLock(services, { passwordHash: await addUnconfirmedPassword(newPassword, previousHash) });
  }
  try {
    await updatePassword({ body: change });
  } catch (error) {
    if (!previousHash || !isRefusal(error)) {
      throw error;
    }
    await updateLock(services, { passwordHash: previousHash });
    if (getErrorCode(error) !== 'password_wrong' || !(await isUnconfirmedPassword(newPassword, previousHash))) {
      throw error;
    }
    // This is a retry. The server accepts `newPassword` as the current one only if it applied the earlier request.
    await updatePassword({ body: { currentPassword: newPassword, newPassword } });
  }
  await updateLock(services, { passwordHash: await hashPassword(newPassword) });
}

/** A 5xx status can come from a proxy after the server has applied the request. */
function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status !== null && error.status < 500;
}
