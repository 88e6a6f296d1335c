import { v4 as createUuid } from 'uuid';
import { create } from 'zustand';
import {
  createOrganization,
  joinOrganization,
  listOwnMemberships,
  readData,
  requestCode,
  updatePassword,
  verifyCode,
} from '../../api';
import { AppError, getErrorCode } from '../../lib/AppError';
import type { Services } from '../../services';
import { initializeLock, startSession } from '../../session';
import { hashPassword } from './lock/passwordHash';

const CODE_LIFETIME_MS = 5 * 60_000;

export type Role = 'admin' | 'member';

/** A member joins with `joinCode`; an admin creates `groupName` and `branch`. */
export interface GroupValues {
  joinCode: string;
  groupName: string;
  branch: string;
}

export type Attempt = { phone: string; role: Role } & (
  | { purpose: 'login'; password: string }
  | { purpose: 'register'; password: string; name: string; group: GroupValues }
  | { purpose: 'password_reset' }
);

/** The result of a verified code. For a password reset, `token` is a reset token. */
export interface Grant {
  token: string;
  userId: string;
  /** The id of the organization that a registration creates, so that a retry cannot create a second one. */
  newOrgId: string;
}

interface SignInState {
  attempt: Attempt | null;
  sentAt: number;
  resendAfterSeconds: number;
  grant: Grant | null;
  /** Why the group of a new account could not be joined or created. */
  groupError: unknown;
}

const INITIAL_STATE: SignInState = { attempt: null, sentAt: 0, resendAfterSeconds: 0, grant: null, groupError: null };

/** The flow in progress. Kept out of the navigation state, because it holds a password and a token. */
export const useSignIn = create(() => INITIAL_STATE);

/** Zero unless `error` is a limit that says when it ends. */
export function getRetrySeconds(error: unknown): number {
  return error instanceof AppError ? Number(error.details.retryAfterSeconds ?? 0) : 0;
}

/** Resolves with the seconds until another code can be requested. */
export async function sendCode(attempt: Attempt): Promise<number> {
  const { phone, purpose } = attempt;
  const password = attempt.purpose === 'login' ? attempt.password : null;
  const { resendAfterSeconds } = await readData(requestCode({ body: { phone, purpose, password } }));
  useSignIn.setState({ ...INITIAL_STATE, attempt, sentAt: Date.now(), resendAfterSeconds });
  return resendAfterSeconds;
}

/** Sends a code, or continues with the previous one if that is still valid and the server refuses another. */
export async function beginAttempt(attempt: Attempt): Promise<void> {
  try {
    await sendCode(attempt);
  } catch (error) {
    const { attempt: previous, sentAt, grant } = useSignIn.getState();
    const isResendRefused = ['resend_too_soon', 'resend_limit_reached'].includes(getErrorCode(error) ?? '');
    const isSameCode = previous?.phone === attempt.phone && previous.purpose === attempt.purpose;
    // A grant means that the code was consumed, and it must not serve an attempt that has entered no code.
    const isCodeValid = grant === null && Date.now() - sentAt < CODE_LIFETIME_MS;
    if (!isResendRefused || !isSameCode || !isCodeValid) {
      throw error;
    }
    useSignIn.setState({ attempt, resendAfterSeconds: getRetrySeconds(error) });
  }
}

/** Resolves with the route of the next step, or with null once the user is signed in. */
export async function submitCode(
  services: Services,
  attempt: Attempt,
  code: string,
): Promise<'SetNewPassword' | 'FinishRegistration' | null> {
  // The code works once, so a retry after a later step failed continues with its grant.
  const grant = useSignIn.getState().grant ?? (await exchangeCode(services, attempt, code));
  useSignIn.setState({ grant });
  if (attempt.purpose === 'password_reset') {
    return 'SetNewPassword';
  }
  if (attempt.purpose === 'login') {
    await openSession(services, grant, attempt.password, { isAdminLogin: attempt.role === 'admin' });
    return null;
  }
  try {
    const activeOrgId = await joinOrCreateGroup(grant, attempt.role, attempt.group);
    await openSession(services, grant, attempt.password, { activeOrgId });
    return null;
  } catch (groupError) {
    useSignIn.setState({ groupError });
    return 'FinishRegistration';
  }
}

/** Resolves with the organization id. An earlier request may have succeeded although its response was lost. */
export async function retryJoinOrCreateGroup(grant: Grant, role: Role, group: GroupValues): Promise<string> {
  const { items } = await readData(listOwnMemberships({ auth: grant.token }));
  return items[0]?.orgId ?? joinOrCreateGroup(grant, role, group);
}

export async function openSession(
  services: Services,
  { token, userId }: Grant,
  password: string,
  options?: Parameters<typeof startSession>[3],
): Promise<void> {
  // Only now is the password known to be correct, so the lock's hash is made even though the lock is off.
  await initializeLock(services, await hashPassword(password));
  await startSession(services, token, userId, options);
  useSignIn.setState(INITIAL_STATE);
}

export async function resetPassword({ token }: Grant, newPassword: string): Promise<void> {
  await updatePassword({ auth: token, body: { newPassword } });
}

async function exchangeCode({ deviceInfo }: Services, attempt: Attempt, code: string): Promise<Grant> {
  const { phone, purpose } = attempt;
  const account = attempt.purpose === 'register' && { name: attempt.name, password: attempt.password };
  const device = { deviceId: await deviceInfo.getDeviceId(), appVersion: deviceInfo.getAppVersion() };
  const { token, user } = await readData(verifyCode({ body: { phone, purpose, code, ...account, ...device } }));
  return { token, userId: user.id, newOrgId: createUuid() };
}

async function joinOrCreateGroup({ token, newOrgId }: Grant, role: Role, group: GroupValues): Promise<string> {
  const { joinCode, groupName, branch } = group;
  return role === 'member'
    ? (await readData(joinOrganization({ auth: token, body: { joinCode } }))).orgId
    : (await readData(createOrganization({ auth: token, body: { id: newOrgId, name: groupName, branch } }))).id;
}
