import { addMember, callApi, createGroup } from '../support/api';
import { expect, test } from '../support/test';

test('an expense is recorded offline, warned about, synced once and reversed', async ({ openPhone }) => {
  const group = await createGroup();
  const phone = await openPhone(group.admin, group.id);
  await phone.tap(/^Cash book/);
  await expect(phone.getHeading('Cash and bank together ₹0')).toBeVisible();
  await phone.setAirplaneMode(true);

  await phone.tap('Add entry');
  await phone.tap(/^Expense/);
  await phone.getField('Amount').fill('240');
  await phone.choose('Stationery');
  await expect(phone.getText(/^This takes cash in hand to .₹240/)).toBeVisible();
  await phone.tap('Record ₹240');
  await expect(phone.getButton(/^Stationery.*Pending sync/)).toBeVisible();
  await phone.setAirplaneMode(false);
  await expect(phone.getHeading(/^Cash and bank together .₹240/)).toBeVisible();
  await expect(phone.getText('Pending sync')).toBeHidden();

  await phone.tap(/^Stationery/);
  await phone.tap('Reverse entry');
  await phone.tap('Entered twice');
  await phone.tap('Reverse ₹240');
  await expect(phone.getText('Reversed by Asha Jadhav')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.getHeading('Cash and bank together ₹0')).toBeVisible();
  await expect(phone.getButton(/^Stationery/)).toHaveCount(2);
});

test('opening savings are added, withdrawn and paid out', async ({ openPhone }) => {
  const group = await createGroup();
  await addMember(group);
  const phone = await openPhone(group.admin, group.id);
  await phone.tap("Members' savings");
  await phone.tap(/Sunita Devi/);
  await phone.tap('Add opening savings');
  await phone.getField('Amount').fill('5000');
  await phone.tap('Record ₹5,000');

  await phone.tap('Withdraw');
  await phone.getField('Amount').fill('400');
  await phone.tap('Withdraw ₹400');
  await phone.tap('Record payout of ₹400');
  await phone.choose('Cash');
  await phone.tap('Submit ₹400');
  await phone.tap('Verify ₹400');

  await expect
    .poll(() => callApi(group.admin, 'GET', `/orgs/${group.id}/cash-book`))
    .toMatchObject({ savingsPaise: 4600_00, cashPaise: -400_00 });
});
