import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { toApiUrl, uploadImage } from '../api';
import { getErrorCode } from '../lib/AppError';
import type { Services, Unsubscribe } from '../services';
import { clearSession, useSession } from '../session';
import { Outbox } from './Outbox';
import { startLiveUpdates } from './liveUpdates';
import type { Operation } from './operations';
import { persistCache, restoreCache } from './persistedCache';
import { createInvalidator, createQueryClient, MEMBERSHIPS_KEY, refreshQueries } from './queries';

export interface Sync {
  queryClient: QueryClient;
  outbox: Outbox;
  stop(): void;
}

/** Opens the cache, the Outbox and the live updates of one signed-in session. */
export async function startSync(
  services: Services,
  operations: Operation[],
  { userId, token }: { userId: string; token: string },
): Promise<Sync> {
  // Live updates begin with a refresh, so fetching restored data before it would only repeat the requests.
  let hasRefreshed = false;
  const queryClient = createQueryClient(() => hasRefreshed);
  const invalidateChange = createInvalidator(queryClient);
  const reportError = (error: unknown): void => services.crashReporter.reportError(error as Error);
  const outbox = new Outbox({
    userId,
    operations,
    storage: services,
    uploadImage,
    canSend: () => onlineManager.isOnline() && useSession.getState().token === token,
    async onSynced({ orgId, payload }, operation, result) {
      operation.cacheResult?.(queryClient, payload, result);
      await Promise.all(operation.resources.map(resource => invalidateChange({ orgId, resource })));
    },
    onError: reportError,
  });
  // The app works without a cache, but not without knowing its unsent writes.
  await Promise.all([restoreCache(queryClient, services.keyValueStorage, userId).catch(reportError), outbox.load()]);

  const subscriptions = [
    persistCache(queryClient, services.keyValueStorage, userId, reportError),
    queryClient.getQueryCache().subscribe(event => {
      const errorCode = event.type === 'updated' && event.action.type === 'error' && getErrorCode(event.action.error);
      if (errorCode === 'membership_inactive' || errorCode === 'admin_required') {
        void queryClient.invalidateQueries({ queryKey: MEMBERSHIPS_KEY });
      }
    }),
    runWhileActive(() => {
      outbox.resume();
      return startLiveUpdates({
        url: toApiUrl('/live').replace(/^http/, 'ws'),
        token,
        onChange: invalidateChange,
        onRefreshNeeded() {
          hasRefreshed = true;
          void refreshQueries(queryClient, () => true);
        },
        onUnauthorized: () => clearSession(services, { hasTimedOut: true }),
      });
    }),
  ];
  return {
    queryClient,
    outbox,
    stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      outbox.stop();
      queryClient.clear();
    },
  };
}

/** Keeps a task running for as long as the app is connected and in the foreground. */
function runWhileActive(startTask: () => Unsubscribe): Unsubscribe {
  let stopTask: Unsubscribe | null = null;
  function updateTask(): void {
    stopTask?.();
    stopTask = onlineManager.isOnline() && focusManager.isFocused() ? startTask() : null;
  }
  updateTask();
  const subscriptions = [onlineManager.subscribe(updateTask), focusManager.subscribe(updateTask)];
  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    stopTask?.();
  };
}
