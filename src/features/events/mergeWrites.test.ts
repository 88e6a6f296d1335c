import { mergeWrites } from './mergeWrites';
import { buildEvent } from './testing/events';

const CONTEXT = {
  userId: 'sunita',
  isAdmin: false,
  now: new Date('2027-01-10T00:00:00Z'),
  getMemberName: userId => userId.toUpperCase(),
};
const { id, title, startsAt, endsAt } = buildEvent();
const CREATE_BODY = { id, title, startsAt, endsAt };

function buildItem(payload, fields = {}) {
  return { recordId: id, sequence: 1, isFailed: false, payload, ...fields };
}

function mergeSingleEvent(events, writes, context = {}) {
  const allWrites = { creates: [], edits: [], replies: [], attendanceUpdates: [], ...writes };
  const mergedEvents = mergeWrites(events, allWrites, { ...CONTEXT, ...context });
  expect(mergedEvents).toHaveLength(1);
  return mergedEvents[0];
}

test.each([
  [true, 'scheduled'],
  [false, 'requested'],
])('with isAdmin %s, a queued create is %s', (isAdmin, expectedStatus) => {
  expect(mergeSingleEvent([], { creates: [buildItem({ body: CREATE_BODY })] }, { isAdmin }).status).toBe(
    expectedStatus,
  );
});

test('a create that the list already includes is listed once, as the server has it', () => {
  expect(mergeSingleEvent([buildEvent()], { creates: [buildItem({ body: CREATE_BODY })] }).status).toBe('scheduled');
});

test('a queued edit changes the content and keeps the status that an admin set', () => {
  const edits = [buildItem({ body: { title: 'Picnic', status: 'scheduled' } })];
  expect(mergeSingleEvent([buildEvent({ status: 'cancelled' })], { edits })).toMatchObject({
    title: 'Picnic',
    status: 'cancelled',
  });
});

test('a refused edit is reported and not applied', () => {
  const item = buildItem({ body: { title: 'Picnic' } }, { isFailed: true });
  expect(mergeSingleEvent([buildEvent()], { edits: [item] })).toMatchObject({ title, outboxItem: item });
});

test('a join counts once, also when the cached event already includes it', () => {
  const replies = [buildItem({ joined: true })];
  const joinedEvent = mergeSingleEvent([buildEvent({ attendees: [] })], { replies });
  expect(joinedEvent).toMatchObject({ goingCount: 1, goingNames: ['SUNITA'], attendees: [{ userId: 'sunita' }] });
  expect(mergeSingleEvent([joinedEvent], { replies })).toEqual(joinedEvent);
});

test('a leave undoes a queued join', () => {
  const event = buildEvent({ attendees: [] });
  const replies = [buildItem({ joined: true }), buildItem({ joined: false })];
  expect(mergeSingleEvent([event], { replies })).toMatchObject(event);
});

test('queued marks change only the members that they name', () => {
  const attendees = [
    { userId: 'asha', name: 'Asha', joined: false, attended: true },
    { userId: 'lata', name: 'Lata', joined: false, attended: true },
  ];
  const marks = [
    { userId: 'lata', attended: null },
    { userId: 'sunita', attended: true },
  ];
  expect(
    mergeSingleEvent([buildEvent({ attendees })], { attendanceUpdates: [buildItem({ body: { marks } })] }),
  ).toMatchObject({
    attended: true,
    attendedCount: 2,
    attendees: [{ userId: 'asha' }, { userId: 'sunita', attended: true }],
  });
});
