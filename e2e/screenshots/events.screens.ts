import { createEvent, getEventTimes } from '../events/support';
import { addMember, callApi, createGroup } from '../support/api';
import { test } from './support';

const LONG_NAME = 'Lakshmibai Venkataramanan Subramaniyam R';
const LONG_TITLE = 'Annual general meeting and bank linkages';

test('events of a member', async ({ openSeededPhone, capture, t }) => {
  const phone = await openSeededPhone('member');
  await phone.openTab(t('common.tabs.Events'));
  for (const view of ['today', 'upcoming', 'history']) {
    await phone.choose(t(`events.view.${view}`));
    await capture(phone, `events-${view}`);
  }
  await phone.tap(new RegExp(`^${t('events.participation.title')}`));
  await capture(phone, 'events-participation');
  await phone.tap(new RegExp(`${t('events.present')}$`));
  await capture(phone, 'event-completed');
  await phone.restart();
  await phone.openTab(t('common.tabs.Events'));
  await phone.tap(t('events.requestEvent'));
  await phone.tap(t('events.form.submit.request'));
  await capture(phone, 'event-form');
});

test('events of an admin', async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  const member = await addMember(group, LONG_NAME);
  await addMember(group);
  const details = { place: 'Temple courtyard', description: 'Bring your passbook. We will also plan the bank visit.' };
  await createEvent(group, group.admin, 'Monthly meeting', { ...details, ...getEventTimes(-0.1) });
  await createEvent(group, member, 'Tailoring workshop', details);
  const phone = await openPhone(group.admin, group.id);
  await phone.openTab(t('common.tabs.Events'));
  await capture(phone, 'events-admin');
  await phone.tap(new RegExp(`^${t('events.requests.title')}`));
  await capture(phone, 'event-requests');
  await phone.tap(t('events.requests.rejectTitled', { title: 'Tailoring workshop' }));
  await capture(phone, 'event-reject');
  await phone.tap(t('common.cancel'));
  await phone.tap(t('common.back'));
  await phone.tap(/\d Monthly meeting/);
  await capture(phone, 'event-detail');
  await phone.tap(t('members.moreActions'));
  await capture(phone, 'event-menu');
  await phone.tap(t('events.cancel.action'));
  await capture(phone, 'event-cancel');
  await phone.tap(t('events.cancel.keep'));
  await phone.tap(t('common.edit'));
  await capture(phone, 'event-edit');
  await phone.tap(t('common.back'));
  await phone.tap(t('events.attendance.title'));
  await phone.choose(`Sunita Devi: ${t('events.absent')}`);
  await phone.choose(`Asha Jadhav: ${t('events.present')}`);
  await capture(phone, 'event-attendance');
  await phone.tap(t('common.back'));
  await phone.tap(t('common.discard'));
  await phone.tap(t('common.back'));
  await phone.setAirplaneMode(true);
  await phone.tap(t('events.joinTitled', { title: 'Monthly meeting' }));
  await capture(phone, 'events-offline');
});

test('a request with a long title, before and after its rejection', async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  const member = await addMember(group, LONG_NAME);
  const { id } = await createEvent(group, member, LONG_TITLE, { place: 'Gram panchayat office, near the bus stand' });
  const phone = await openPhone(member, group.id);
  await phone.openTab(t('common.tabs.Events'));
  await capture(phone, 'events-own-request');
  await phone.tap(new RegExp(LONG_TITLE));
  await capture(phone, 'event-requested');
  await callApi(group.admin, 'POST', `/orgs/${group.id}/events/${id}/reject`, { reason: 'The hall is not free.' });
  await phone.getText(t('events.decision.rejected')).waitFor();
  await capture(phone, 'event-rejected');
  await phone.tap(t('common.back'));
  await phone.choose(t('events.view.history'));
  await phone.tap(new RegExp(`^${t('events.participation.title')}`));
  await capture(phone, 'events-participation-empty');
});

test('states of the participation record and of an event', async ({ openSeededPhone, captureStates, t }) => {
  const phone = await openSeededPhone('member');
  async function openParticipation() {
    await phone.openTab(t('common.tabs.Events'));
    await phone.choose(t('events.view.history'));
    await phone.tap(new RegExp(`^${t('events.participation.title')}`));
  }
  await captureStates(phone, 'participation', /\/participation/, openParticipation);
  // An event that is opened from a list shows that list's row, so it has no state without data.
  await captureStates(phone, 'event', /\/events/, async () => {
    await openParticipation();
    await phone.tap(new RegExp(`${t('events.present')}$`));
  });
});

test('a refused event', async ({ openPhone, capture, t }) => {
  const group = await createGroup();
  await Promise.all(Array.from({ length: 10 }, () => createEvent(group, group.admin, 'Meeting')));
  const phone = await openPhone(group.admin, group.id);
  await phone.openTab(t('common.tabs.Events'));
  await phone.tap(t('events.newEvent'));
  await phone.setAirplaneMode(true);
  await phone.getField(t('events.form.title')).fill('Picnic');
  await phone.tap(t('events.form.submit.create'));
  await phone.getHeading('Picnic').waitFor();
  await phone.setAirplaneMode(false);
  await phone.getButton(t('events.conflict.review')).waitFor();
  await capture(phone, 'event-refused');
});

// The attendance screen and the edit form read the event from the cache. Only the member directory can be missing.
test('states of the attendance screen', async ({ openPhone, captureStates, t }) => {
  const group = await createGroup();
  await createEvent(group, group.admin, 'Monthly meeting', getEventTimes(-0.1));
  const phone = await openPhone(group.admin, group.id);
  await captureStates(phone, 'event-attendance', /\/directory$/, async () => {
    await phone.openTab(t('common.tabs.Events'));
    await phone.tap(/\d Monthly meeting/);
    await phone.tap(t('events.attendance.title'));
  });
});
