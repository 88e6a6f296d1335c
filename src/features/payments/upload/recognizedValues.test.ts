import { mergeRecognizedValue } from './recognizedValues';

test.each([
  ['fills an empty field', { initial: '', current: '', previous: '', next: '500' }, '500'],
  ['keeps a typed value', { initial: '', current: '750', previous: '', next: '500' }, '750'],
  ['clears what only the previous one had', { initial: '', current: '300', previous: '300', next: '' }, ''],
  ['replaces a prefilled value', { initial: '300', current: '300', previous: '', next: '500' }, '500'],
  ['keeps a prefilled value that it lacks', { initial: '300', current: '300', previous: '', next: '' }, '300'],
])('a new screenshot %s', (_, history, expected) => {
  expect(mergeRecognizedValue(history)).toBe(expected);
});
