import type { Direction, DirectoryEntry } from '../../api';

/** Null is the organization. */
export interface Parties {
  payerUserId: string | null;
  payeeUserId: string | null;
}

export interface NamedParties extends Parties {
  payerDisplayName: string | null;
  payeeDisplayName: string | null;
}

interface PartyFields {
  direction: Direction;
  memberUserId: string;
  counterpartyUserId?: string | null;
}

export function hasCounterparty(direction: Direction): boolean {
  return direction === 'to_member' || direction === 'from_member';
}

export function getParties({ direction, memberUserId, counterpartyUserId = null }: PartyFields): Parties {
  const otherUserId = hasCounterparty(direction) ? counterpartyUserId : null;
  return direction === 'to_org' || direction === 'to_member'
    ? { payerUserId: memberUserId, payeeUserId: otherUserId }
    : { payerUserId: otherUserId, payeeUserId: memberUserId };
}

export function getNamedParties(fields: PartyFields, directory: Map<string, DirectoryEntry>): NamedParties {
  const parties = getParties(fields);
  return {
    ...parties,
    payerDisplayName: directory.get(parties.payerUserId ?? '')?.name ?? null,
    payeeDisplayName: directory.get(parties.payeeUserId ?? '')?.name ?? null,
  };
}
