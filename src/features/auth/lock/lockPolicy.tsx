import { type ReactElement, useContext } from 'react';
import type { DatePickerProps, Services, Unsubscribe } from '../../../services';
import { useLock } from '../../../session';
import { OverlaysHiddenContext } from '../../../ui';

// Android resolves a text share before its share sheet pauses the app.
const SHARE_SHEET_LAUNCH_TIMEOUT_MS = 2000;
// From a picker or a share sheet, the user can also switch to another app, with no lifecycle event.
const MAX_EXEMPT_DURATION_MS = 5 * 60_000;

interface LockPolicy {
  /** The app must use these, so that the policy knows which system UI the app opened. */
  services: Services;
  observeLifecycle(): Unsubscribe;
}

/** Locks when the user leaves the app. Android also reports system UI that the app opened as leaving; that is exempt. */
export function createLockPolicy(services: Services): LockPolicy {
  const { appLifecycle, billing, biometrics, calendar, DatePicker, filePicker, imagePicker, sharing } = services;
  let pendingCallCount = 0;
  let launchDeadline = 0;
  let exemptSince: number | null = null;

  function wrapExemptCall<Args extends unknown[], Result>(
    openSystemUi: (...args: Args) => Promise<Result>,
    launchTimeoutMs = 0,
  ): (...args: Args) => Promise<Result> {
    return async (...args) => {
      pendingCallCount += 1;
      launchDeadline = Date.now() + launchTimeoutMs;
      try {
        return await openSystemUi(...args);
      } finally {
        pendingCallCount -= 1;
      }
    };
  }

  function handleBackground(): void {
    exemptSince = pendingCallCount > 0 || Date.now() < launchDeadline ? Date.now() : null;
    launchDeadline = 0;
    if (exemptSince === null) {
      // Locking now, not on resume, keeps the first frame after the resume covered.
      engageLock();
      useLock.setState({ isSuspended: true });
    }
  }

  function handleForeground(): void {
    if (exemptSince !== null && Date.now() - exemptSince > MAX_EXEMPT_DURATION_MS) {
      engageLock();
    }
    useLock.setState({ isSuspended: false });
  }

  /** The picker is a native modal, which would stay above the lock screen. */
  function HideableDatePicker(props: DatePickerProps): ReactElement | null {
    return useContext(OverlaysHiddenContext) ? null : <DatePicker {...props} />;
  }

  return {
    observeLifecycle: () =>
      appLifecycle.subscribe(isForeground => (isForeground ? handleForeground() : handleBackground())),
    services: {
      ...services,
      billing: { ...billing, purchase: wrapExemptCall(billing.purchase), restore: wrapExemptCall(billing.restore) },
      biometrics: {
        ...biometrics,
        enable: wrapExemptCall(biometrics.enable),
        authenticate: wrapExemptCall(biometrics.authenticate),
      },
      calendar: { ...calendar, saveEntry: wrapExemptCall(calendar.saveEntry) },
      DatePicker: HideableDatePicker,
      filePicker: { ...filePicker, pickFile: wrapExemptCall(filePicker.pickFile) },
      imagePicker: { ...imagePicker, pickImage: wrapExemptCall(imagePicker.pickImage) },
      sharing: {
        shareText: wrapExemptCall(sharing.shareText, SHARE_SHEET_LAUNCH_TIMEOUT_MS),
        shareFile: wrapExemptCall(sharing.shareFile),
      },
    },
  };
}

function engageLock(): void {
  useLock.setState(({ record }) => ({ isLocked: record?.isEnabled ?? false }));
}
