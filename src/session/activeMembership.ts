import { createContext, useContext } from 'react';
import type { OrganizationSummary } from '../api';

export interface ActiveMembership {
  orgId: string;
  userId: string;
  isAdmin: boolean;
  organization: OrganizationSummary;
}

/** Null unless the user has opened an organization in which they are active. */
export const ActiveMembershipContext = createContext<ActiveMembership | null>(null);

export function useActiveMembership(): ActiveMembership {
  const membership = useContext(ActiveMembershipContext);
  if (!membership) {
    throw new Error('useActiveMembership was called on a screen that needs no active membership.');
  }
  return membership;
}
