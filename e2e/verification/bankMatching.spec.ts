import type { Phone } from '../support/Phone';
import { addMember, createGroup, listPayments } from '../support/api';
import { buildStatementFile, submitBankPayment } from '../support/bankStatement';
import { expect, test } from '../support/test';

async function openStatement(phone: Phone, rows: Parameters<typeof buildStatementFile>[0]) {
  await phone.openTab('More');
  await phone.tap(/^Bank matching/);
  await phone.pickFile('Choose statement', buildStatementFile(rows));
}

test('an admin verifies the matches and records a credit, and the statement is not stored', async ({ openPhone }) => {
  const group = await createGroup();
  const member = await addMember(group);
  await submitBankPayment(group, member, 2, 500, { referenceId: '433682165901' });
  await submitBankPayment(group, member, 3, 900, { referenceId: '433800000000' });
  const phone = await openPhone(group.admin, group.id);
  await openStatement(phone, [
    [2, 'UPI/CR/433682165901/SUNITA', 500],
    [5, 'CHEQUE CLEARING', 700],
  ]);

  await phone.tap(/^Verify 1 /);
  await phone.tap('Verify ₹500');
  await phone.choose('Not in the books: 1, ₹700');
  await phone.tap(/CHEQUE CLEARING/);
  await phone.tap('Record for a member');
  await phone.tap(/^Who paid/);
  await phone.tap(/Sunita Devi/);
  await phone.tap('Record ₹700');

  await expect(phone.getText('2 of 2 credits in the books · ₹1,200')).toBeVisible();
  const statuses = Object.fromEntries((await listPayments(group)).map(item => [item.amountPaise, item.status]));
  expect(statuses).toEqual({ 500_00: 'verified', 700_00: 'verified', 900_00: 'submitted' });
  await phone.waitForCache('payments');
  expect(await phone.page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/CLEARING|creditIndex/);
});

test('bank interest is entered in the cash book, and is then accounted for', async ({ openPhone }) => {
  const group = await createGroup();
  const phone = await openPhone(group.admin, group.id);
  await openStatement(phone, [[25, 'CREDIT INTEREST', 312]]);

  await phone.tap(/CREDIT INTEREST/);
  await phone.tap(/Interest or other income/);
  await phone.tap(/₹312$/);

  await expect(phone.getHeading('The books agree with the bank')).toBeVisible();
});
