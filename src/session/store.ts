import { create } from 'zustand';
import type { Services } from '../services';
import { clearLock, type LockStorage, restoreLock } from './lock';

const TOKEN_KEY = 'token';
const SESSION_KEY = 'session';

type SessionStorage = Pick<Services, 'keyValueStorage' | 'secureStorage'>;

interface StoredSession {
  userId: string | null;
  activeOrgId: string | null;
}

interface SessionState extends StoredSession {
  token: string | null;
  /** Whether the server ended the last session, which the login screen explains. */
  hasTimedOut: boolean;
  /** Whether the user came through "Admin login", which only orders the list of their groups. */
  isAdminLogin: boolean;
}

const SIGNED_OUT: SessionState = {
  token: null,
  userId: null,
  activeOrgId: null,
  hasTimedOut: false,
  isAdminLogin: false,
};

export const useSession = create<SessionState>(() => SIGNED_OUT);

export async function restoreSession(storage: SessionStorage & LockStorage): Promise<void> {
  const { keyValueStorage, secureStorage } = storage;
  const [stored, token] = await Promise.all([keyValueStorage.getItem(SESSION_KEY), secureStorage.getItem(TOKEN_KEY)]);
  // The iOS keychain outlives an uninstall, so a token alone is not a session.
  if (!stored || !token) {
    useSession.setState(SIGNED_OUT);
    return;
  }
  // Read first, so that a session whose lock is unreadable stays signed out.
  await restoreLock(storage);
  useSession.setState({ ...SIGNED_OUT, ...(JSON.parse(stored) as StoredSession), token });
}

export async function startSession(
  storage: SessionStorage,
  token: string,
  userId: string,
  { activeOrgId = null, isAdminLogin = false }: Partial<Pick<SessionState, 'activeOrgId' | 'isAdminLogin'>> = {},
): Promise<void> {
  // Removed first, so that an interruption cannot pair this token with an earlier user's id.
  await storage.keyValueStorage.removeItem(SESSION_KEY);
  await storage.secureStorage.setItem(TOKEN_KEY, token);
  await storeSession(storage, { userId, activeOrgId });
  useSession.setState({ ...SIGNED_OUT, token, userId, activeOrgId, isAdminLogin });
}

export async function selectOrganization(storage: SessionStorage, activeOrgId: string | null): Promise<void> {
  useSession.setState({ activeOrgId });
  await storeSession(storage, { userId: useSession.getState().userId, activeOrgId });
}

export async function clearSession(storage: SessionStorage & LockStorage, { hasTimedOut = false } = {}): Promise<void> {
  // After a logout the server also closes the socket as unauthorized, which is not a timeout.
  if (hasTimedOut && useSession.getState().token === null) {
    return;
  }
  useSession.setState({ ...SIGNED_OUT, hasTimedOut });
  // Either removal ends the stored session, so a failure of one must not skip the other.
  await Promise.all([storage.keyValueStorage.removeItem(SESSION_KEY), storage.secureStorage.removeItem(TOKEN_KEY)]);
  await clearLock(storage);
}

function storeSession({ keyValueStorage }: SessionStorage, session: StoredSession): Promise<void> {
  return keyValueStorage.setItem(SESSION_KEY, JSON.stringify(session));
}
