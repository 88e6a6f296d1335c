import { createDueSchema, getInitialValues, toDueBody, toFormValues } from './dueForm';

const MEMBERS = [
  { userId: 'c', memberNumber: 3, status: 'active' },
  { userId: 'b', memberNumber: 2, status: 'deactivated' },
  { userId: 'a', memberNumber: 1, status: 'active' },
];

const parseForm = values =>
  createDueSchema(key => key, MEMBERS).safeParse({ ...getInitialValues('all'), amount: '100', ...values });
const createBody = values => toDueBody('id', parseForm(values).data, MEMBERS);
const listInvalidFields = values => parseForm(values).error.issues.map(issue => issue.path[0]);

test('scope all names the active members in the order of their numbers', () => {
  expect(createBody({ split: 'total' })).toMatchObject({
    debtorUserIds: ['a', 'c'],
    split: 'total',
    amountPaise: 10_000,
  });
});

test('one selected member makes a single due', () => {
  expect(createBody({ scope: 'selected', selectedUserIds: ['c'] })).toMatchObject({ debtorUserId: 'c' });
});

test('a due between members has category other', () => {
  expect(createBody({ scope: 'between', debtorUserId: 'a', creditorUserId: 'c', category: 'fine' }).category).toBe(
    'other',
  );
});

test.each([
  [{ scope: 'selected', amount: '' }, ['amount', 'selectedUserIds']],
  [{ scope: 'between' }, ['debtorUserId', 'creditorUserId']],
  [{ scope: 'between', debtorUserId: 'a', creditorUserId: 'a' }, ['creditorUserId']],
  [{ split: 'total', amount: '0.01' }, ['amount']],
  [{ split: 'total', amount: '' }, ['amount']],
])('%j has errors in %j', (values, expectedFields) => {
  expect(listInvalidFields(values)).toEqual(expectedFields);
});

test.each([
  { split: 'total', category: 'fee', dueDate: '2027-08-01', note: 'Hall rent' },
  { scope: 'selected', selectedUserIds: ['b'], amount: '19.99' },
  { scope: 'between', debtorUserId: 'a', creditorUserId: 'c' },
])('the request of %j is the same after reopening it in the form', values => {
  expect(createBody(toFormValues(createBody(values)))).toEqual(createBody(values));
});
