import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { getClockOffset, setClockOffset } from '../lib/serverClock';
import { type Services, useServices } from '../services';
import { useSession } from '../session';
import { OutboxContext } from './hooks';
import type { Operation } from './operations';
import { clearPersistedCache } from './persistedCache';
import { createQueryClient } from './queries';
import { startSync, type Sync } from './startSync';

const CLOCK_OFFSET_KEY = 'clockOffset';

interface SyncProviderProps {
  operations: Operation[];
  /** Shown while a session's cache and Outbox load. */
  fallback: ReactNode;
  children: ReactNode;
}

/** Gives each session its own cache and Outbox, so that no user can see another's. */
export function SyncProvider({ operations, fallback, children }: SyncProviderProps): ReactElement {
  const services = useServices();
  const token = useSession(state => state.token);
  const userId = useSession(state => state.userId);
  const [signedOutClient] = useState(() => createQueryClient());
  const [started, setStarted] = useState<{ token: string; sync: Sync } | null>(null);

  useEffect(() => observeDevice(services), [services]);

  useEffect(() => {
    if (!token || !userId) {
      void Promise.all([clearPersistedCache(services.keyValueStorage), services.files.clearCache()]);
      return;
    }
    const starting = startSync(services, operations, { token, userId });
    starting.then(
      sync => setStarted({ token, sync }),
      // Thrown while rendering, where the error boundary sees it.
      error =>
        setStarted(() => {
          throw error;
        }),
    );
    return () => void starting.then(sync => sync.stop());
  }, [services, operations, token, userId]);

  const sync = started?.token === token ? started?.sync : undefined;
  if (token && !sync) {
    return <>{fallback}</>;
  }
  return (
    <QueryClientProvider key={token} client={sync?.queryClient ?? signedOutClient}>
      <OutboxContext value={sync?.outbox ?? null}>{children}</OutboxContext>
    </QueryClientProvider>
  );
}

function observeDevice({ appLifecycle, connectivity, keyValueStorage }: Services): () => void {
  onlineManager.setEventListener(setOnline => connectivity.subscribe(setOnline));
  focusManager.setEventListener(setFocused => appLifecycle.subscribe(setFocused));
  void keyValueStorage.getItem(CLOCK_OFFSET_KEY).then(stored => setClockOffset(Number(stored)));
  return appLifecycle.subscribe(() => keyValueStorage.setItem(CLOCK_OFFSET_KEY, String(getClockOffset())));
}
