import type { CrashReporter, Unsubscribe } from '../services';
import { useSession } from './store';

/** Keeps the user id and the organization id of crash reports equal to the session's. */
export function trackCrashIdentity(crashReporter: CrashReporter): Unsubscribe {
  function updateIdentity(): void {
    const { userId, activeOrgId } = useSession.getState();
    crashReporter.setIdentity(userId, activeOrgId);
  }
  updateIdentity();
  return useSession.subscribe(updateIdentity);
}
