import { listChangedMarks } from './attendanceMarks';

test('a saved mark that was not entered again is not sent', () => {
  const marks = listChangedMarks(new Map([['lata', false]]), new Map([['asha', true]]));
  expect(marks).toEqual([{ userId: 'lata', attended: false }]);
});

test('clearing a saved mark is sent', () => {
  const marks = listChangedMarks(new Map([['lata', null]]), new Map([['lata', true]]));
  expect(marks).toEqual([{ userId: 'lata', attended: null }]);
});

test('a mark that was set and cleared again is not sent', () => {
  expect(listChangedMarks(new Map([['lata', null]]), new Map())).toEqual([]);
});
