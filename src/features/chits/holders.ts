/** Removes the member's highest ticket. `holderUserIds` has one entry per ticket, in ticket order. */
export function removeTicket(holderUserIds: string[], userId: string): string[] {
  const removedIndex = holderUserIds.lastIndexOf(userId);
  return holderUserIds.filter((_, index) => index !== removedIndex);
}

/** Appends one ticket for each of `userIds` who has none, up to `ticketCount` tickets in all. */
export function assignOneEach(holderUserIds: string[], userIds: string[], ticketCount: number): string[] {
  return [...holderUserIds, ...userIds.filter(userId => !holderUserIds.includes(userId))].slice(0, ticketCount);
}
