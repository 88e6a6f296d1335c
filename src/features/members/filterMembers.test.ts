import { filterMembers } from './filterMembers';

const MEMBERS = [
  { name: 'Geeta More', memberNumber: 12, phone: '+919876543210', status: 'active' },
  { name: 'कमला बाई', memberNumber: 3, phone: null, status: 'deactivated' },
  { name: 'Sangeeta Rao', memberNumber: null, phone: '+919812300045', status: 'pending' },
];

test.each([
  ['part of a name in any case', { search: 'GEETA' }, ['Geeta More', 'Sangeeta Rao']],
  ['a Devanagari name', { search: 'कमला' }, ['कमला बाई']],
  ['a member number', { search: '#12' }, ['Geeta More']],
  ['a member number in Devanagari digits', { search: '३' }, ['कमला बाई']],
  ['a phone number with a trunk prefix', { search: '098765 43210' }, ['Geeta More']],
  ['phone digits with leading zeros', { search: '0045' }, ['Sangeeta Rao']],
  ['no phone number by 3 digits', { search: '987' }, []],
  ['a status', { status: 'deactivated' }, ['कमला बाई']],
  ['a status and a search together', { status: 'pending', search: 'geeta' }, ['Sangeeta Rao']],
])('matches %s', (_title, filter, expectedNames) => {
  expect(filterMembers(MEMBERS, filter).map(member => member.name)).toEqual(expectedNames);
});
