import { addMember, createGroup } from '../support/api';
import { expect, test } from '../support/test';
import { createEvent, getEventTimes, listEvents, openEvent } from './support';

// The server accepts only a request that starts in the future.
const REQUEST_LEAD_TIME_MS = 3000;

test('a cancelled event can be repeated next month', async ({ openPhone }) => {
  const group = await createGroup();
  const times = { startsAt: '2099-01-14T11:30:00Z', endsAt: '2099-01-14T12:30:00Z' };
  await createEvent(group, group.admin, 'Monthly meeting', times);
  const phone = await openPhone(group.admin, group.id);
  await openEvent(phone, 'Monthly meeting');

  await phone.tap('More actions');
  await phone.tap('Cancel event');
  await phone.page.getByRole('dialog', { name: /\?$/ }).getByRole('button', { name: 'Cancel event' }).click();
  await phone.tap('More actions');
  await phone.tap('Repeat next month');
  await phone.tap('Create event');

  await expect(phone.getText('Saturday, 14 February 2099')).toBeVisible();
  await expect.poll(() => listEvents(group)).toMatchObject([{ status: 'scheduled' }, { status: 'cancelled' }]);
});

test("a month's eleventh event on the free plan offers an upgrade and keeps the form", async ({ openPhone }) => {
  const group = await createGroup();
  await Promise.all(Array.from({ length: 10 }, () => createEvent(group, group.admin, 'Meeting')));
  const phone = await openPhone(group.admin, group.id);
  await phone.openTab('Events');
  await phone.tap('New event');
  await phone.getField('Title').fill('Picnic');

  await phone.tap('Create event');

  await expect(phone.getButton(/^Upgrade/)).toBeVisible();
  await expect(phone.getField('Title')).toHaveValue('Picnic');
});

test('a request whose start has passed is edited before it is approved', async ({ openPhone }) => {
  const group = await createGroup();
  const member = await addMember(group);
  const startsAt = new Date(Date.now() + REQUEST_LEAD_TIME_MS).toISOString();
  await createEvent(group, member, 'Picnic', { startsAt });
  await expect.poll(() => Date.now()).toBeGreaterThan(Date.parse(startsAt));
  const phone = await openPhone(group.admin, group.id);
  await phone.openTab('Events');
  await phone.tap(/^Event requests/);
  await phone.tap('Change time of Picnic');
  await phone.pickDate('Start date', getEventTimes(72).startsAt.slice(0, 10));
  await phone.tap('Save changes');
  await phone.tap('Approve Picnic');

  await expect.poll(() => listEvents(group)).toMatchObject([{ status: 'scheduled' }]);
});
