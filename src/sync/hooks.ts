import { onlineManager, useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { useReachability } from '../api';
import { AppError } from '../lib/AppError';
import { useIsConnected } from '../lib/useIsConnected';
import { useSession } from '../session';
import type { Outbox } from './Outbox';
import type { Operation, OutboxItem } from './operations';
import { invalidateResources, type Resource } from './queries';

export const OutboxContext = createContext<Outbox | null>(null);

export function useOutbox(): Outbox {
  const outbox = useContext(OutboxContext);
  if (!outbox) {
    throw new Error('useOutbox was called while no user is signed in.');
  }
  return outbox;
}

/** The user's unsent writes in every organization, oldest first. */
export function useUnsyncedItems(): OutboxItem[] {
  return useStore(useOutbox().store, state => state.items);
}

/** The writes of one operation that cached data may lack, oldest first. A list merges them into its rows. */
export function usePendingWrites<Payload>(operation: Operation<Payload>, orgId: string | null): OutboxItem<Payload>[] {
  const { items, syncedItems } = useStore(useOutbox().store);
  return useMemo(
    () =>
      [...syncedItems, ...items].filter(
        (item): item is OutboxItem<Payload> => item.op === operation.name && item.orgId === orgId,
      ),
    [items, syncedItems, operation, orgId],
  );
}

/** Whether the phone is connected and the server answered its last request. */
export function useIsOnline(): boolean {
  const isReachable = useReachability(state => state.isReachable);
  return useIsConnected() && isReachable;
}

/** An action that is never queued. It finishes after the queries of `resources` are fresh again, also on a refusal. */
export function useOnlineAction<Input, Result>(
  resources: Resource[],
  runAction: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const queryClient = useQueryClient();
  const orgId = useSession(state => state.activeOrgId);
  return useMutation({
    mutationFn(input: Input) {
      if (!onlineManager.isOnline()) {
        throw new AppError('online_only', 'The action needs a connection.');
      }
      return runAction(input);
    },
    onSettled: () => invalidateResources(queryClient, orgId, resources),
  });
}
