import { addMember, createDue, createGroup, submitPayment, verifyPayment } from '../support/api';
import { expect, test } from '../support/test';

/** Sunita has paid ₹200 of an overdue ₹500. */
async function openReports(openPhone, role: 'admin' | 'member') {
  const group = await createGroup();
  const member = await addMember(group);
  await createDue(group, member, 500_00, { category: 'savings', dueDate: '2025-06-10' });
  await verifyPayment(group, await submitPayment(group, member, 200_00));
  const phone = await openPhone(role === 'admin' ? group.admin : member, group.id);
  await phone.openTab('More');
  await phone.tap('Reports');
  return phone;
}

async function readSharedFile(phone): Promise<string> {
  await expect.poll(() => phone.getOutputs('shareFile')).toHaveLength(1);
  const [uri] = await phone.getOutputs('shareFile');
  return phone.page.evaluate(async url => (await fetch(url)).text(), uri);
}

test('an admin shares the arrears as CSV', async ({ openPhone }) => {
  const phone = await openReports(openPhone, 'admin');
  await phone.tap('Overdue ₹300');

  await phone.tap('Export CSV');

  expect(await readSharedFile(phone)).toMatch(/Sunita Devi.*300\.00/);
});

test('a member sees the totals and shares the annual statement', async ({ openPhone }) => {
  const phone = await openReports(openPhone, 'member');
  await expect(phone.getHeading('Cash and bank balance ₹200')).toBeVisible();
  await expect(phone.page.getByText('Arrears')).toBeHidden();

  await phone.tap(/^Annual statement/);
  await phone.tap(/so far/);

  expect(await readSharedFile(phone)).toMatch(/^%PDF-/);
});
