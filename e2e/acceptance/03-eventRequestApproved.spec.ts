import { addMember, createGroup } from '../support/api';
import { expect, test } from '../support/test';

test("a request for tomorrow is in the member's Upcoming after approval", async ({ openPhone }) => {
  const group = await createGroup();
  const memberPhone = await openPhone(await addMember(group), group.id);
  await memberPhone.openTab('Events');
  await memberPhone.tap('Request event');
  await memberPhone.getField('Title').fill('Tailoring workshop');
  await memberPhone.tap('Send request');
  await expect(memberPhone.getHeading('Tailoring workshop')).toBeVisible();
  await memberPhone.tap('Back');
  await memberPhone.choose('Upcoming');
  await expect(memberPhone.getButton(/Tailoring workshop.*Requested/)).toBeVisible();

  const adminPhone = await openPhone(group.admin, group.id);
  await adminPhone.openTab('Events');
  await adminPhone.tap(/^Event requests/);
  await adminPhone.tap('Approve Tailoring workshop');

  await expect(memberPhone.getButton('Join Tailoring workshop')).toBeVisible();
  await expect(memberPhone.getHeading('Your requests')).toBeHidden();
});
