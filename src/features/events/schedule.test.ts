import { EVENT_VIEWS } from './api';
import { deriveStatus, selectView } from './schedule';
import { buildEvent, TIME_ZONE } from './testing/events';

function listViews(event, localTime) {
  const now = new Date(`${localTime}+05:30`);
  return EVENT_VIEWS.filter(view => selectView([event], view, now, TIME_ZONE).length > 0);
}

test.each([
  ['2027-01-10T23:59:59', ['upcoming']],
  ['2027-01-11T00:00:00', ['today']],
  ['2027-01-11T18:00:00', ['today', 'history']],
  ['2027-01-12T00:00:00', ['history']],
])('at %s local time, a meeting on 11 January is in %j', (localTime, expectedViews) => {
  expect(listViews(buildEvent(), localTime)).toEqual(expectedViews);
});

test('an event that ends at midnight is not in the next day', () => {
  expect(listViews(buildEvent({ endsAt: '2027-01-11T18:30:00Z' }), '2027-01-12T09:00:00')).toEqual(['history']);
});

test('an event of several days is in today on each', () => {
  expect(listViews(buildEvent({ endsAt: '2027-01-13T12:30:00Z' }), '2027-01-12T09:00:00')).toEqual(['today']);
});

test.each([
  ['requested', ['requests']],
  ['rejected', ['history']],
])('after its end, a %s event is in %j', (status, expectedViews) => {
  expect(listViews(buildEvent({ status }), '2027-01-11T20:00:00')).toEqual(expectedViews);
});

test('a cached scheduled event is completed after its end', () => {
  expect(deriveStatus(buildEvent(), new Date('2027-01-11T12:30:00Z'))).toBe('completed');
});
