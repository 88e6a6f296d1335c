import { createGroup } from '../support/api';
import { expect, test } from '../support/test';
import { createEvent, openEvent } from './support';

test('adding an event to the calendar twice keeps one entry', async ({ openPhone }) => {
  const group = await createGroup();
  await createEvent(group, group.admin, 'Picnic');
  const phone = await openPhone(group.admin, group.id);
  await openEvent(phone, 'Picnic');

  await phone.tap('Add to calendar');
  await expect(phone.getText('Added to your calendar')).toBeVisible();
  await phone.tap('Add to calendar');

  await expect.poll(() => phone.getOutputs('calendar')).toEqual(['1: Picnic', '1: Picnic']);
});

test('a denial hides the calendar action of every event until a restart', async ({ openPhone }) => {
  const group = await createGroup();
  await createEvent(group, group.admin, 'Picnic');
  await createEvent(group, group.admin, 'Bank visit');
  const phone = await openPhone(group.admin, group.id);
  await phone.setDevice({ isCalendarAccessAllowed: false });
  await openEvent(phone, 'Picnic');

  await phone.tap('Add to calendar');
  await phone.tap('Back');
  await openEvent(phone, 'Bank visit');
  await expect(phone.getHeading('Bank visit')).toBeVisible();
  await expect(phone.getButton('Add to calendar')).toBeHidden();

  await phone.restart();
  await openEvent(phone, 'Bank visit');
  await expect(phone.getButton('Add to calendar')).toBeVisible();
});
