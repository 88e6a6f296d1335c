import type { Phone } from '../support/Phone';
import { addMember, callApi, createDue, createGroup, type Group, submitPayment, verifyPayment } from '../support/api';
import { expect, test } from '../support/test';

async function openDues(phone: Phone): Promise<void> {
  await phone.openTab('More');
  await phone.tap(/^Dues/);
}

async function listDueAmounts(group: Group): Promise<number[]> {
  const { items } = await callApi(group.admin, 'GET', `/orgs/${group.id}/dues`);
  return items.map(due => due.amountPaise).sort((first, second) => first - second);
}

test('a total split offline among all members creates exact shares once', async ({ openPhone }) => {
  const group = await createGroup();
  await Promise.all([addMember(group), addMember(group, 'Meena Patil')]);
  const phone = await openPhone(group.admin, group.id);
  await phone.waitForCache('directory');
  await phone.setAirplaneMode(true);
  await openDues(phone);

  await phone.tap('Add due');
  await phone.getField('Amount').fill('100');
  await phone.choose('Split this total');
  await expect(phone.getText(/^3 members pay ₹33.33 each, ₹100 in all.*1 of them pays 1 paisa more/)).toBeVisible();
  await phone.tap('Add 3 dues, ₹100 in all');
  await expect(phone.getHeading('Add dues for 3 members?')).toBeVisible();
  await phone.tap('Add 3 dues, ₹100 in all');
  await expect(phone.getButton(/3 members.*₹100.*Pending sync/)).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect(phone.getButton(/Asha Jadhav.*₹33.34.*Open/)).toBeVisible();
  expect(await listDueAmounts(group)).toEqual([3333, 3333, 3334]);
});

test('the form says what an advance will settle, and the due opens with the rest', async ({ openPhone }) => {
  const group = await createGroup();
  await verifyPayment(group, await submitPayment(group, await addMember(group), 300_00));
  const phone = await openPhone(group.admin, group.id);
  await openDues(phone);

  await phone.tap('Add due');
  await phone.choose('Some members');
  await phone.tap('Members: Choose');
  await phone.page.getByRole('checkbox', { name: 'Sunita Devi' }).click();
  await phone.tap('Done');
  await phone.getField('Amount').fill('1000');
  await expect(phone.getText('₹300 will be settled at once from the advance of Sunita Devi.')).toBeVisible();
  await phone.tap('Add due of ₹1,000');

  await phone.tap(/Sunita Devi.*₹700.*Part paid/);
  await expect(phone.getButton(/Receipt no. 1.*₹300/)).toBeVisible();
});

test('a member records their own debt offline, and only its creditor can waive it', async ({ openPhone }) => {
  const group = await createGroup();
  const [debtor, creditor] = await Promise.all([addMember(group), addMember(group, 'Meena Patil')]);
  const phone = await openPhone(debtor, group.id);
  await phone.waitForCache('directory');
  await phone.setAirplaneMode(true);
  await openDues(phone);

  await phone.tap('Add what I owe');
  await phone.tap('Who do you owe?: Choose');
  await phone.tap(/Meena Patil/);
  await phone.getField('Amount').fill('250');
  await phone.tap('Add due of ₹250');
  await expect(phone.getButton(/To Meena Patil.*₹250.*Pending sync/)).toBeVisible();
  await phone.setAirplaneMode(false);
  await phone.tap(/To Meena Patil.*₹250.*Open/);
  await expect(phone.getText('Added by Sunita Devi')).toBeVisible();
  await expect(phone.getButton('Waive')).toBeHidden();

  const creditorPhone = await openPhone(creditor, group.id);
  await openDues(creditorPhone);
  await creditorPhone.tap(/From Sunita Devi/);
  await creditorPhone.tap('Waive');
  await creditorPhone.getField('Reason').fill('A gift');
  await creditorPhone.tap('Waive ₹250');
  await expect(phone.getText('Waived by Meena Patil')).toBeVisible();
  await expect(phone.getText(/A gift$/)).toBeVisible();
});

test('an overdue due opens offline from its row', async ({ openPhone }) => {
  const group = await createGroup();
  const member = await addMember(group);
  await createDue(group, member, 500_00, { dueDate: '2020-03-15', note: 'March savings' });
  await createDue(group, member, 200_00, { note: 'No deadline' });
  const phone = await openPhone(member, group.id);
  await phone.waitForCache('dues');
  await phone.setAirplaneMode(true);
  await openDues(phone);

  await phone.choose('Overdue');
  await expect(phone.getButton(/No deadline/)).toBeHidden();
  await phone.tap(/March savings.*days late.*₹500.*Overdue/);

  await expect(phone.getButton('Pay ₹500 now')).toBeVisible();
});

test('a queued due that the server refused can be corrected', async ({ openPhone }) => {
  const group = await createGroup();
  const phone = await openPhone(group.admin, group.id);
  await phone.waitForCache('directory');
  await phone.setAirplaneMode(true);
  await openDues(phone);
  await phone.tap('Add due');
  await phone.getField('Amount').fill('500');
  await phone.tap('Add due of ₹500');
  const refusal = { status: 422, headers: { 'Access-Control-Allow-Origin': '*' }, json: { code: 'invalid_input' } };
  await phone.page.route('**/dues', route => route.fulfill(refusal), { times: 1 });
  await phone.setAirplaneMode(false);

  await phone.tap(/Asha Jadhav.*₹500.*Not sent/);
  await phone.tap(/^Edit/);
  await expect(phone.getField('Amount')).toHaveValue('500');
  await phone.getField('Amount').fill('600');
  await phone.tap('Add due of ₹600');

  await expect.poll(() => listDueAmounts(group)).toEqual([600_00]);
  await expect(phone.getButton(/^Edit/)).toBeHidden();
});

test.describe('on a phone in America/Los_Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('dueDate 2027-08-01 is saved as chosen and shows as 1 August', async ({ openPhone }) => {
    const group = await createGroup();
    const phone = await openPhone(group.admin, group.id);
    expect(await phone.page.evaluate(() => Intl.DateTimeFormat().resolvedOptions().timeZone)).toBe(
      'America/Los_Angeles',
    );
    await openDues(phone);

    await phone.tap('Add due');
    await phone.getField('Amount').fill('500');
    await phone.pickDate('Due date', '2027-08-01');
    await phone.tap('Add due of ₹500');

    await expect(phone.getHeading('August 2027')).toBeVisible();
    await phone.tap(/Asha Jadhav.*₹500.*(Open|Overdue)/);
    await expect(phone.getText(/^1 Aug 2027/)).toBeVisible();
    expect((await callApi(group.admin, 'GET', `/orgs/${group.id}/dues`)).items[0].dueDate).toBe('2027-08-01');
  });
});
