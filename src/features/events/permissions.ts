import type { ActiveMembership } from '../../session';
import { isApproved } from './describeEvent';
import type { ListedEvent } from './mergeWrites';

/** An admin edits any open request or approved event; a member edits only their own open request. */
export function canEditEvent(event: ListedEvent, { isAdmin, userId }: ActiveMembership): boolean {
  return event.status === 'requested' ? isAdmin || event.createdBy === userId : isAdmin && isApproved(event);
}
