import Bugsnag from '@bugsnag/react-native';
import type { CrashReporter } from '..';
import { AppError } from '../../lib/AppError';

/**
 * Call this only in a build that has a Bugsnag key: it throws unless the native client has started.
 * What a report may contain is configured natively, in CrashReporting.kt and CrashReporting.swift.
 */
export function startCrashReporter(): void {
  // An AppError, such as a failed request, is not a defect, and the server's message can quote the user's input.
  // The callback also sees the unhandled errors and rejections, which do not pass through `reportError`.
  Bugsnag.start({ onError: event => !(event.originalError instanceof AppError) });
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
