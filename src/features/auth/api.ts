import { queryOptions } from '@tanstack/react-query';
import { getProfile, logOut, readData, updatePassword } from '../../api';
import type { Services } from '../../services';
import { clearSession, updateLock } from '../../session';
import { USER_SCOPE } from '../../sync';
import { hashPassword } from './lock/passwordHash';

export const profileQuery = queryOptions({
  queryKey: [USER_SCOPE, 'profile'],
  queryFn: () => readData(getProfile()),
  meta: { resources: ['profile'] },
});

export async function changePassword(
  services: Services,
  body: { currentPassword: string; newPassword: string },
): Promise<void> {
  await updatePassword({ body });
  await updateLock(services, { passwordHash: await hashPassword(body.newPassword) });
}

/** Works offline too; the server's session then ends by its idle timeout. */
export async function endSession(services: Services): Promise<void> {
  await logOut({ timeout: 3000 }).catch(() => null);
  await clearSession(services);
}
