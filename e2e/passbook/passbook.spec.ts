import { addMember, createDue, createGroup, submitPayment, verifyPayment } from '../support/api';
import { expect, test } from '../support/test';

async function openPassbook(openPhone) {
  const group = await createGroup();
  const member = await addMember(group);
  await createDue(group, member, 500_00);
  await verifyPayment(group, await submitPayment(group, member, 500_00));
  const phone = await openPhone(member, group.id);
  await phone.openTab('Balances');
  await phone.tap(/^Passbook/);
  return phone;
}

test('a passbook line opens its payment', async ({ openPhone }) => {
  const phone = await openPassbook(openPhone);
  await expect(phone.getHeading(/^Savings on .* ₹500$/)).toBeVisible();

  await phone.tap(/No\.\s1/);

  await expect(phone.getText('Verified').first()).toBeVisible();
});

test('a member shares the passbook as a PDF', async ({ openPhone }) => {
  const phone = await openPassbook(openPhone);

  await phone.tap('Share passbook');
  await phone.tap(/^PDF/);

  await expect.poll(() => phone.getOutputs('shareFile')).toHaveLength(1);
  const [uri] = await phone.getOutputs('shareFile');
  expect(await phone.page.evaluate(async url => (await fetch(url)).text(), uri)).toMatch(/^%PDF-/);
});
