import { queryOptions } from '@tanstack/react-query';
import { getProfile, logOut, readData } from '../../api';
import type { Services } from '../../services';
import { clearSession } from '../../session';
import { USER_SCOPE } from '../../sync';

export const profileQuery = queryOptions({
  queryKey: [USER_SCOPE, 'profile'],
  queryFn: () => readData(getProfile()),
  meta: { resources: ['profile'] },
});

/** Works offline too; the server's session then ends by its idle timeout. */
export async function endSession(services: Services): Promise<void> {
  await logOut({ timeout: 3000 }).catch(() => null);
  await clearSession(services);
}
