import { randomUUID } from 'node:crypto';
import type { Phone } from '../support/Phone';
import { callApi, type Group, type User } from '../support/api';

export const HOUR_MS = 60 * 60 * 1000;

/** One hour that starts `hourOffset` hours from now. */
export function getEventTimes(hourOffset: number) {
  const startMs = Date.now() + hourOffset * HOUR_MS;
  return { startsAt: new Date(startMs).toISOString(), endsAt: new Date(startMs + HOUR_MS).toISOString() };
}

/** A member's event is a request. It starts in 24 hours unless `fields` has its times. */
export function createEvent(group: Group, author: User, title: string, fields = {}) {
  return callApi(author, 'POST', `/orgs/${group.id}/events`, {
    id: randomUUID(),
    title,
    ...getEventTimes(24),
    ...fields,
  });
}

export async function listEvents(group: Group) {
  return (await callApi(group.admin, 'GET', `/orgs/${group.id}/events`)).items;
}

export async function openEvent(phone: Phone, title: string): Promise<void> {
  await phone.openTab('Events');
  await phone.tap(new RegExp(`^[A-Z]{3} \\d+ ${title}`));
}
