import { queryOptions } from '@tanstack/react-query';
import { create } from 'zustand';
import { getProfile, logOut, readData, requestCode, verifyCode } from '../../api';
import type { Services } from '../../services';
import { clearSession, startSession } from '../../session';
import { USER_SCOPE } from '../../sync';

export interface LoginAttempt {
  role: 'admin' | 'member';
  phone: string;
  password: string;
}

/** The login that waits for its code. Kept out of the navigation state, because it holds the password. */
export const useLoginAttempt = create<{ attempt: LoginAttempt | null; resendAfterSeconds: number }>(() => ({
  attempt: null,
  resendAfterSeconds: 0,
}));

export const profileQuery = queryOptions({
  queryKey: [USER_SCOPE, 'profile'],
  queryFn: () => readData(getProfile()),
  meta: { resources: ['profile'] },
});

/** Resolves with the seconds until another code can be requested. */
export async function sendLoginCode(attempt: LoginAttempt): Promise<number> {
  const { phone, password } = attempt;
  const { resendAfterSeconds } = await readData(requestCode({ body: { phone, password, purpose: 'login' } }));
  useLoginAttempt.setState({ attempt, resendAfterSeconds });
  return resendAfterSeconds;
}

export async function completeLogin(services: Services, { phone, role }: LoginAttempt, code: string): Promise<void> {
  const deviceId = await services.deviceInfo.getDeviceId();
  const appVersion = services.deviceInfo.getAppVersion();
  const { token, user } = await readData(verifyCode({ body: { phone, code, purpose: 'login', deviceId, appVersion } }));
  await startSession(services, token, user.id, { isAdminLogin: role === 'admin' });
  useLoginAttempt.setState({ attempt: null });
}

/** Works offline too; the server's session then ends by its idle timeout. */
export async function endSession(services: Services): Promise<void> {
  await logOut({ timeout: 3000 }).catch(() => null);
  await clearSession(services);
}
