import type { ActiveMembership } from '../../session';
import type { ListedEvent } from './mergeWrites';
import { isApproved, isOpenRequest } from './schedule';

/** An admin edits any open request or approved event; a member edits only their own open request. */
export function canEditEvent(event: ListedEvent, { isAdmin, userId }: ActiveMembership): boolean {
  return isOpenRequest(event) ? isAdmin || event.createdBy === userId : isAdmin && isApproved(event);
}
