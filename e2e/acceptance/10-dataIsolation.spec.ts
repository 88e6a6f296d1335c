import { createEvent } from '../events/support';
import { addMember, createGroup, submitPayment } from '../support/api';
import { expect, test } from '../support/test';

test('after a switch of organization, nothing of the first is listed', async ({ openPhone }) => {
  const firstGroup = await createGroup('Jyoti Self-Help Group');
  const secondGroup = await createGroup('Sahyadri Chit Fund');
  const member = await addMember(secondGroup, await addMember(firstGroup));
  await submitPayment(firstGroup, member, 111_00);
  await submitPayment(secondGroup, member, 222_00);
  await createEvent(firstGroup, firstGroup.admin, 'Savings meeting');
  await createEvent(secondGroup, secondGroup.admin, 'Chit auction');
  const phone = await openPhone(member, firstGroup.id);
  await phone.openTab('Payments');
  await expect(phone.getButton(/₹111/)).toBeVisible();
  await phone.openTab('Events');
  await expect(phone.getText('Savings meeting')).toBeVisible();

  await phone.openTab('Home');
  await phone.tap(/switch group/);
  await phone.tap(/Sahyadri Chit Fund/);
  await phone.openTab('Payments');

  await expect(phone.getButton(/₹222/)).toBeVisible();
  await expect(phone.page.getByText('₹111')).toHaveCount(0);
  await phone.openTab('Events');
  await expect(phone.getText('Chit auction')).toBeVisible();
  await expect(phone.page.getByText('Savings meeting')).toHaveCount(0);
});
