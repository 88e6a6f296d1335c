import { assignOneEach, removeTicket } from './holders';

test("removeTicket removes only the member's highest ticket", () => {
  expect(removeTicket(['a', 'b', 'a', 'c'], 'a')).toEqual(['a', 'b', 'c']);
});

test('assignOneEach skips members who hold a ticket', () => {
  expect(assignOneEach(['b', 'b'], ['a', 'b', 'c'], 10)).toEqual(['b', 'b', 'a', 'c']);
});

test('assignOneEach stops at ticketCount', () => {
  expect(assignOneEach(['c'], ['a', 'b', 'c'], 2)).toEqual(['c', 'a']);
});
