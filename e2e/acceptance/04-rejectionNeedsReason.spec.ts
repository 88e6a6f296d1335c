import { createEvent, listEvents } from '../events/support';
import { addMember, createGroup } from '../support/api';
import { expect, test } from '../support/test';

test('an event request is rejected only with a reason', async ({ openPhone }) => {
  const group = await createGroup();
  await createEvent(group, await addMember(group), 'Picnic');
  const phone = await openPhone(group.admin, group.id);
  await phone.openTab('Events');
  await phone.tap(/^Event requests/);
  await phone.tap('Reject Picnic');

  await phone.tap('Reject request');
  await expect(phone.getText('Write a reason first.')).toBeVisible();
  expect(await listEvents(group)).toMatchObject([{ status: 'requested' }]);

  await phone.getField('Reason').fill('Harvest week');
  await phone.tap('Reject request');
  await expect(phone.getHeading('No requests waiting')).toBeVisible();
  expect(await listEvents(group)).toMatchObject([{ status: 'rejected', reason: 'Harvest week' }]);
});
