import { randomUUID } from 'node:crypto';
import { createEvent, getEventTimes } from '../events/support';
import { addMemberWithoutLogin } from '../members/support';
import { callApi, createGroup, type Group } from '../support/api';

/** A group whose meeting is under way. Its admin and each of `memberNames` owes `duePaise`. */
export async function createMeeting(memberNames: string[], duePaise: number): Promise<Group & { eventId: string }> {
  const group = await createGroup();
  for (const name of memberNames) {
    await addMemberWithoutLogin(group, name);
  }
  const dues = { id: randomUUID(), amountPaise: duePaise, category: 'savings' };
  await callApi(group.admin, 'POST', `/orgs/${group.id}/dues/batch`, dues);
  const event = await createEvent(group, group.admin, 'Monthly meeting', getEventTimes(-1 / 60));
  return { ...group, eventId: event.id };
}
