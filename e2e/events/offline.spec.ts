import type { Phone } from '../support/Phone';
import { addMember, callApi, createGroup } from '../support/api';
import { expect, test } from '../support/test';
import { createEvent, getEventTimes, HOUR_MS, listEvents, openEvent } from './support';

async function goOffline(phone: Phone): Promise<void> {
  for (const name of ['today', 'upcoming', 'requests', 'directory']) {
    await phone.waitForCache(name);
  }
  await phone.setAirplaneMode(true);
}

test('an event that is created, edited and marked offline reaches the server whole', async ({ openPhone }) => {
  const group = await createGroup();
  await addMember(group);
  const phone = await openPhone(group.admin, group.id);
  await goOffline(phone);

  await phone.openTab('Events');
  await phone.tap('New event');
  await phone.getField('Title').fill('Last meeting');
  await phone.pickDate('Start date', getEventTimes(-72).startsAt.slice(0, 10));
  await phone.tap('Create event');
  await phone.tap('Edit');
  await phone.getField('Place (optional)').fill('Temple courtyard');
  await phone.tap('Save changes');
  await expect(phone.getText('Temple courtyard')).toBeVisible();
  await phone.tap('Mark attendance');
  await phone.choose('Sunita Devi: Absent');
  await phone.tap('Rest present');
  await phone.tap('Save attendance');
  await expect(phone.getHeading('Absent · 1')).toBeVisible();
  await expect(phone.getText('Pending sync')).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect(phone.getText('Pending sync')).toBeHidden();
  expect(await listEvents(group)).toMatchObject([{ place: 'Temple courtyard', attendedCount: 1 }]);
});

test('a day later and offline, Today has the meeting, and it can be joined', async ({ openPhone }) => {
  const group = await createGroup();
  await createEvent(group, group.admin, 'Monthly meeting');
  const phone = await openPhone(await addMember(group), group.id);
  await goOffline(phone);

  await phone.page.clock.install({ time: Date.now() + 24 * HOUR_MS });
  await phone.restart();
  await expect(phone.getButton(/Monthly meeting/)).toBeVisible();
  await phone.openTab('Events');
  await phone.choose('Today');
  await phone.tap('Join Monthly meeting');
  await expect(phone.getText('1 going')).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect.poll(() => listEvents(group)).toMatchObject([{ goingNames: ['Sunita Devi'] }]);
});

test('an offline edit that loses to an approval is explained', async ({ openPhone }) => {
  const group = await createGroup();
  const member = await addMember(group);
  const { id } = await createEvent(group, member, 'Picnic');
  const phone = await openPhone(member, group.id);
  await goOffline(phone);
  await openEvent(phone, 'Picnic');
  await phone.tap('Edit');
  await phone.getField('Title').fill('Temple visit');
  await phone.tap('Save changes');
  await expect(phone.getHeading('Temple visit')).toBeVisible();

  await callApi(group.admin, 'POST', `/orgs/${group.id}/events/${id}/approve`);
  await phone.setAirplaneMode(false);

  await expect(phone.getText(/^An admin approved this request before your change arrived/)).toBeVisible();
  await expect(phone.getHeading('Picnic')).toBeVisible();
});

test('an offline mark that loses to a newer one is explained, also after a restart', async ({ openPhone }) => {
  const group = await createGroup();
  const member = await addMember(group);
  const { id } = await createEvent(group, group.admin, 'Monthly meeting', getEventTimes(-0.5));
  const phone = await openPhone(group.admin, group.id);
  await goOffline(phone);
  await openEvent(phone, 'Monthly meeting');
  await phone.tap('Mark attendance');
  await phone.tap('Rest present');
  await phone.tap('Save attendance');
  await expect(phone.getText('Pending sync')).toBeVisible();

  const body = { updatedAt: new Date().toISOString(), marks: [{ userId: member.id, attended: false }] };
  await callApi(group.admin, 'POST', `/orgs/${group.id}/events/${id}/attendance`, body);
  await phone.setAirplaneMode(false);
  await phone.waitForCache('supersededMarks');
  await phone.restart();
  await openEvent(phone, 'Monthly meeting');

  await expect(phone.getText(/^Attendance for Sunita Devi was marked again/)).toBeVisible();
  expect(await listEvents(group)).toMatchObject([{ attendedCount: 1, attended: true }]);
});

test('the correction of a refused create replaces the edit that is queued behind it', async ({ openPhone }) => {
  const group = await createGroup();
  const phone = await openPhone(group.admin, group.id);
  await goOffline(phone);
  await phone.openTab('Events');
  await phone.tap('New event');
  await phone.getField('Title').fill('Picnic');
  await phone.tap('Create event');
  await phone.tap('Edit');
  await phone.getField('Place (optional)').fill('Riverside');
  await phone.tap('Save changes');
  await expect(phone.getText('Riverside')).toBeVisible();
  // Fills the free plan's month.
  await Promise.all(Array.from({ length: 10 }, () => createEvent(group, group.admin, 'Meeting')));
  await phone.setAirplaneMode(false);

  await phone.tap('Review or discard it');
  await phone.tap('Edit');
  await phone.pickDate('Start date', '2099-01-14');
  await phone.tap('Save changes');

  await expect(phone.getHeading('Everything is synced')).toBeVisible();
  expect((await listEvents(group))[0]).toMatchObject({ place: 'Riverside', startsAt: expect.stringMatching(/^2099/) });
});

test('a member who joined can leave offline', async ({ openPhone }) => {
  const group = await createGroup();
  const member = await addMember(group);
  const { id } = await createEvent(group, group.admin, 'Picnic');
  await callApi(member, 'POST', `/orgs/${group.id}/events/${id}/join`, {});
  const phone = await openPhone(member, group.id);
  await goOffline(phone);
  await openEvent(phone, 'Picnic');

  await phone.tap('Leave Picnic');
  await expect(phone.getButton('Join Picnic')).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect.poll(() => listEvents(group)).toMatchObject([{ goingCount: 0 }]);
});
