import { randomUUID } from 'node:crypto';
import { callApi, createGroup, type Group } from '../support/api';

const HOUR_MS = 60 * 60 * 1000;

/** A group whose meeting is under way. Its admin and each of `memberNames` owes `duePaise`. */
export async function createMeeting(memberNames: string[], duePaise: number): Promise<Group & { eventId: string }> {
  const group = await createGroup();
  const post = (path: string, body: object) =>
    callApi(group.admin, 'POST', `/orgs/${group.id}/${path}`, { id: randomUUID(), ...body });
  for (const name of memberNames) {
    await post('members', { name });
  }
  await post('dues/batch', { amountPaise: duePaise, category: 'savings' });
  const event = await post('events', {
    title: 'Monthly meeting',
    startsAt: new Date(Date.now() - 60_000),
    endsAt: new Date(Date.now() + HOUR_MS),
  });
  return { ...group, eventId: event.id };
}
