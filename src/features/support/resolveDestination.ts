import type { OwnMembership, TicketCreate, TicketRecipient } from '../../api';

export type DestinationChoice = Partial<Pick<TicketCreate, 'recipient' | 'orgId'>>;

type Membership = Pick<OwnMembership, 'orgId' | 'role' | 'status'>;

export interface Destination<Item = OwnMembership> {
  recipient: TicketRecipient;
  /** Undefined only if the user has no membership. */
  membership: Item | undefined;
}

/** By default a ticket goes to the organization's admins, unless the user is one of them or has no organization. */
export function resolveDestination<Item extends Membership>(
  memberships: Item[],
  choice: DestinationChoice,
): Destination<Item> {
  const membership = memberships.find(({ orgId }) => orgId === choice.orgId) ?? memberships[0];
  if (!membership) {
    return { recipient: 'operator', membership };
  }
  const isAdmin = membership.role === 'admin' && membership.status === 'active';
  return { recipient: choice.recipient ?? (isAdmin ? 'operator' : 'admins'), membership };
}
