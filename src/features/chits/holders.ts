import type { ChitTicketSummary } from '../../api';

/** Removes the member's highest ticket. `holderUserIds` has one entry per ticket, in ticket order. */
export function removeTicket(holderUserIds: string[], userId: string): string[] {
  const removedIndex = holderUserIds.lastIndexOf(userId);
  return holderUserIds.filter((_, index) => index !== removedIndex);
}

/** Appends one ticket for each of `userIds` who has none, up to `ticketCount` tickets in all. */
export function assignOneEach(holderUserIds: string[], userIds: string[], ticketCount: number): string[] {
  return [...holderUserIds, ...userIds.filter(userId => !holderUserIds.includes(userId))].slice(0, ticketCount);
}

/** The tickets whose number equals `searchText` or whose holder's name contains it, sorted by that name. */
export function searchTickets(tickets: ChitTicketSummary[], searchText: string): ChitTicketSummary[] {
  const search = searchText.trim().toLowerCase();
  return tickets
    .filter(ticket => String(ticket.number) === search || ticket.holderDisplayName.toLowerCase().includes(search))
    .sort((a, b) => a.holderDisplayName.localeCompare(b.holderDisplayName));
}
