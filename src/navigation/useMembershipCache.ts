import { useQueryClient } from '@tanstack/react-query';
import throttle from 'lodash/throttle';
import { useEffect, useRef } from 'react';
import type { OwnMembership } from '../api';
import { useIsConnected } from '../lib/useIsConnected';
import type { ActiveMembership } from '../session';
import { USER_SCOPE, useUnsyncedItems } from '../sync';
import { features } from './features';

// Lets the open screen's own requests go first.
const PREFETCH_DELAY_MS = 1000;
const REFRESH_INTERVAL_MS = 20_000;

/**
 * Fills the cache for offline use after sign-in, a switch of organization, a reconnect and when the Outbox empties,
 * and keeps it current as records change.
 */
export function usePrefetch(membership: ActiveMembership): void {
  const queryClient = useQueryClient();
  const isConnected = useIsConnected();
  const isSending = useUnsyncedItems().some(item => !item.isFailed);
  useEffect(() => {
    if (!isConnected || isSending) {
      return;
    }
    // A query that is still fresh makes no request.
    const prefetchAll = () => Promise.allSettled(features.map(feature => feature.prefetch?.(queryClient, membership)));
    const prefetchLater = throttle(prefetchAll, REFRESH_INTERVAL_MS, { leading: false });
    const timer = setTimeout(prefetchAll, PREFETCH_DELAY_MS);
    const unsubscribe = queryClient.getQueryCache().subscribe(event => {
      if (event.type === 'updated' && event.action.type === 'invalidate') {
        void prefetchLater();
      }
    });
    return () => {
      clearTimeout(timer);
      prefetchLater.cancel();
      unsubscribe();
    };
  }, [queryClient, membership, isConnected, isSending]);
}

/** Drops the cached data of an organization in which the user is no longer active, or has another role. */
export function useCacheRevocation(memberships: OwnMembership[] | undefined): void {
  const queryClient = useQueryClient();
  const previousRoles = useRef(new Map<unknown, string>());
  useEffect(() => {
    if (!memberships) {
      return;
    }
    const activeMemberships = memberships.filter(({ status }) => status === 'active');
    const roles = new Map<unknown, string>(activeMemberships.map(({ orgId, role }) => [orgId, role]));
    const demotedOrgIds = activeMemberships
      .filter(({ orgId, role }) => role === 'member' && previousRoles.current.get(orgId) === 'admin')
      .map(({ orgId }) => orgId);
    previousRoles.current = roles;
    queryClient.removeQueries({ predicate: ({ queryKey: [scope] }) => scope !== USER_SCOPE && !roles.has(scope) });
    for (const orgId of demotedOrgIds) {
      queryClient.removeQueries({ queryKey: [orgId], type: 'inactive' });
      void queryClient.resetQueries({ queryKey: [orgId] });
    }
  }, [queryClient, memberships]);
}
