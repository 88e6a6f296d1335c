import { createEvent, getEventTimes, openEvent } from '../events/support';
import { callApi, listPayments } from '../support/api';
import { expect, test } from '../support/test';
import { createMeeting } from './meeting';

test('a 20-member meeting takes 23 taps offline, survives a restart, and syncs to exactly 20 payments', async ({
  openPhone,
}) => {
  const names = Array.from({ length: 19 }, (_, index) => `Member ${index + 11}`);
  const group = await createMeeting(names, 200_00);
  const phone = await openPhone(group.admin, group.id);
  await phone.waitForCache('collectionSheet');
  await phone.setAirplaneMode(true);
  await phone.restart();

  const taps = [
    'Collect',
    ...['Asha Jadhav', ...names].map(name => `Paid all: ${name}, ₹200`),
    'Save 20 payments · ₹4,000',
    'Save 20 payments · ₹4,000',
  ];
  for (const name of taps) {
    await phone.tap(name);
  }
  await expect(phone.getButton('Done')).toBeVisible();
  await phone.restart();
  // The 20 payments and the attendance.
  await expect(phone.getButton('Sync status: 21 to sync')).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect(phone.getButton('Sync status: Online')).toBeVisible();
  expect(taps).toHaveLength(23);
  expect(await listPayments(group)).toMatchObject(Array(20).fill({ amountPaise: 200_00, status: 'submitted' }));
});

test('a half-filled sheet survives a restart', async ({ openPhone }) => {
  const group = await createMeeting(['Geeta More'], 200_00);
  const phone = await openPhone(group.admin, group.id);
  await phone.tap('Collect');
  await phone.tap(/Paid all: Geeta More/);
  await phone.getField('Cash from Geeta More').fill('150');

  await phone.restart();
  await phone.tap('Collect');

  await expect(phone.getField('Cash from Geeta More')).toHaveValue('150');
});

test('one action verifies the batch, and the absent member is fined', async ({ openPhone }) => {
  const group = await createMeeting(['Geeta More', 'Lata Pawar'], 200_00);
  const phone = await openPhone(group.admin, group.id);
  await phone.tap('Collect');
  await phone.tap(/Paid all: Asha Jadhav/);
  await phone.tap(/Paid all: Geeta More/);
  await phone.tap('Save 2 payments · ₹400');
  await phone.getField(/Fine for the 1 absent member/).fill('50');
  await phone.tap('Save 2 payments · ₹400');

  await phone.tap('Verify 2 payments · ₹400');

  await expect(phone.getText(/All payments are verified/)).toBeVisible();
  const debtors = await callApi(group.admin, 'GET', `/orgs/${group.id}/debtors`);
  expect(debtors.items).toMatchObject([{ displayName: 'Lata Pawar', openPaise: 250_00 }]);
});

test('the shared summary names who paid and who was absent', async ({ openPhone }) => {
  const group = await createMeeting(['Geeta More'], 200_00);
  const phone = await openPhone(group.admin, group.id);
  await phone.tap('Collect');
  await phone.tap(/Paid all: Asha Jadhav/);
  await phone.tap('Save 1 payment · ₹200');
  await phone.tap('Save 1 payment · ₹200');

  await phone.tap('Share');

  await expect
    .poll(() => phone.getOutputs('share'))
    .toEqual([expect.stringMatching(/Asha Jadhav: ₹200.*Absent: Geeta More/s)]);
});

test("a latecomer's payment, collected from Event detail, keeps the earlier attendance", async ({ openPhone }) => {
  const group = await createMeeting(['Geeta More'], 200_00);
  const body = { updatedAt: new Date(), marks: [{ userId: group.admin.id, attended: true }] };
  await callApi(group.admin, 'POST', `/orgs/${group.id}/events/${group.eventId}/attendance`, body);
  const phone = await openPhone(group.admin, group.id);
  await openEvent(phone, 'Monthly meeting');
  await expect(phone.getHeading('Present · 1')).toBeVisible();

  await phone.tap('Collect at meeting');
  await phone.tap(/Paid all: Geeta More/);
  await phone.tap('Save 1 payment · ₹200');
  await phone.tap('Save 1 payment · ₹200');
  await phone.tap('Done');

  await expect(phone.getHeading('Present · 2')).toBeVisible();
});

test("an unclosed summary leads to the next meeting's sheet", async ({ openPhone }) => {
  const group = await createMeeting(['Geeta More'], 200_00);
  await createEvent(group, group.admin, 'Bank visit', getEventTimes(0));
  const phone = await openPhone(group.admin, group.id);
  await phone.tap('Collect');
  await phone.tap(/Paid all: Asha Jadhav/);
  await phone.tap('Save 1 payment · ₹200');
  await phone.tap('Save 1 payment · ₹200');
  await expect(phone.getButton('Done')).toBeVisible();
  await phone.tap('Back');
  await openEvent(phone, 'Bank visit');

  await phone.tap('Collect at meeting');
  await phone.tap('New sheet');

  await expect(phone.getButton(/Paid all: Geeta More/)).toBeVisible();
});
