import Bugsnag from '@bugsnag/react-native';
import type { CrashReporter } from '..';

/**
 * Call this only in a build that has a Bugsnag key: it throws unless the native client has started.
 * What a report may contain is configured natively, in CrashReporting.kt and CrashReporting.swift.
 */
export function startCrashReporter(): void {
  Bugsnag.start();
}

export const crashReporter: CrashReporter = {
  setIdentity(userId, orgId) {
    if (!Bugsnag.isStarted()) {
      return;
    }
    Bugsnag.setUser(userId ?? undefined);
    if (orgId === null) {
      Bugsnag.clearMetadata('organization');
    } else {
      Bugsnag.addMetadata('organization', { id: orgId });
    }
  },
  reportError(error) {
    if (Bugsnag.isStarted()) {
      Bugsnag.notify(error);
    }
  },
};
