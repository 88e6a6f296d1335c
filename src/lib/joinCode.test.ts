import { createJoinLink, parseJoinCode, parseJoinLink } from './joinCode';

test('a typed code ignores case, separators and the script of its digits', () => {
  expect(parseJoinCode(' acde-34६७ ')).toBe('ACDE3467');
});

test.each(['', 'ACDE346', 'ACDE34679', 'ACDE_346'])('%p is not a code', text => {
  expect(parseJoinCode(text)).toBeNull();
});

test('the code is found in an invitation', () => {
  expect(parseJoinLink(`Open this link: ${createJoinLink('acde3467')}.`)).toBe('ACDE3467');
});

test.each(['mandali://join/', 'mandali://join/ACDE34679', 'mandali://pay/ACDE3467'])('%p is not a join link', url => {
  expect(parseJoinLink(url)).toBeNull();
});
