import { assignOneEach, removeTicket, searchTickets } from './holders';

test("removeTicket removes only the member's highest ticket", () => {
  expect(removeTicket(['a', 'b', 'a', 'c'], 'a')).toEqual(['a', 'b', 'c']);
});

test('assignOneEach skips members who hold a ticket', () => {
  expect(assignOneEach(['b', 'b'], ['a', 'b', 'c'], 10)).toEqual(['b', 'b', 'a', 'c']);
});

test('assignOneEach stops at ticketCount', () => {
  expect(assignOneEach(['c'], ['a', 'b', 'c'], 2)).toEqual(['c', 'a']);
});

test.each([
  ['', [12, 1]],
  [' sUni ', [1]],
  ['1', [1]],
  ['Lata', []],
])('searching for "%s" returns tickets %j', (searchText, expectedNumbers) => {
  const tickets = [
    { number: 1, holderDisplayName: 'Sunita Devi' },
    { number: 12, holderDisplayName: 'Asha Jadhav' },
  ];

  expect(searchTickets(tickets, searchText).map(ticket => ticket.number)).toEqual(expectedNumbers);
});
