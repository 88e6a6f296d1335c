import { addMember, createDue, createGroup, listPayments, submitPayment, verifyPayment } from '../support/api';
import { API_URL } from '../support/config';
import { logIn } from '../support/flows';
import { expect, test } from '../support/test';

async function createMemberWhoOwes(amountPaise: number) {
  const group = await createGroup();
  const member = await addMember(group);
  await createDue(group, member, amountPaise);
  return { group, member };
}

async function queueCashPayment(phone, amount: string) {
  await phone.setAirplaneMode(true);
  await phone.tap('Upload');
  await phone.choose('Cash');
  await phone.getField('Amount').fill(amount);
  await phone.tap(`Submit ₹${amount}`);
  await expect(phone.getButton('Sync status: 1 to sync')).toBeVisible();
}

test('a cold start shows Home from the cache before any response arrives', async ({ openPhone }) => {
  const { group, member } = await createMemberWhoOwes(1500_00);
  const phone = await openPhone(member, group.id);
  await phone.waitForCache('dashboard');

  await phone.page.route(`${API_URL}/**`, () => {});
  await phone.restart();

  await expect(phone.getHeading('You owe ₹1,500')).toBeVisible({ timeout: 10_000 });
});

test('a payment queued while an earlier one is verified leaves both right', async ({ openPhone }) => {
  const { group, member } = await createMemberWhoOwes(500_00);
  const earlierPayment = await submitPayment(group, member, 200_00);
  const phone = await openPhone(member, group.id);
  await phone.waitForCache('dashboard');
  await queueCashPayment(phone, '300');
  await verifyPayment(group, earlierPayment);

  await phone.setAirplaneMode(false);

  await expect(phone.getButton(/₹200.*Verified/)).toBeVisible();
  await expect(phone.getButton(/₹300.*Submitted/)).toBeVisible();
});

test('a queued payment survives a logout, and is sent at the next login', async ({ openPhone }) => {
  const { group, member } = await createMemberWhoOwes(500_00);
  const phone = await openPhone(member, group.id);
  await phone.waitForCache('dashboard');
  await queueCashPayment(phone, '300');
  await phone.openTab('More');
  await phone.tap('Log out');
  await phone.tap('Log out');
  await expect(phone.getButton('Member login')).toBeVisible();

  await phone.setAirplaneMode(false);
  await logIn(phone, member);

  await expect.poll(() => listPayments(group)).toMatchObject([{ amountPaise: 300_00 }]);
});

test('with the socket down, polling brings a change', async ({ openPhone }) => {
  const { group, member } = await createMemberWhoOwes(500_00);
  const phone = await openPhone(member, group.id);
  await phone.page.routeWebSocket(/live/, socket => socket.close());
  await phone.page.clock.install();
  await phone.restart();
  await expect(phone.getHeading('You owe ₹500')).toBeVisible();

  await createDue(group, member, 100_00);
  await phone.page.clock.fastForward(30_000);

  await expect(phone.getHeading('You owe ₹600')).toBeVisible();
});
