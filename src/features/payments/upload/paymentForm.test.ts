import { createEmptyValues, createPaymentSchema, toFormValues, toPaymentFields } from './paymentForm';

const TIME_ZONE = 'Asia/Kolkata';
const NOW = '2027-01-10T13:00:00.000Z';

beforeAll(() => jest.useFakeTimers({ now: new Date(NOW) }));
afterAll(() => jest.useRealTimers());

function parseForm(values, maxAmountPaise?) {
  const form = { ...createEmptyValues('sunita'), amount: '500', paidOn: '2027-01-09', ...values };
  return createPaymentSchema(key => key, maxAmountPaise).safeParse(form);
}

const toFields = values => toPaymentFields(parseForm(values).data, TIME_ZONE);

test.each([
  ['an earlier day with no time is noon', { paidOn: '2027-01-09' }, '2027-01-09T06:30:00.000Z'],
  ['today with no time is now', { paidOn: '2027-01-10' }, NOW],
  ['a time that is still to come today is now', { paidOn: '2027-01-10', paidTime: '23:00' }, NOW],
])('paidAt of %s', (_, values, expected) => {
  expect(toFields(values).paidAt).toBe(expected);
});

test('the values of hidden fields are not sent', () => {
  const fields = toFields({ method: 'cash', referenceId: '618784452726', counterpartyUserId: 'meena' });
  expect(fields).toMatchObject({ referenceId: null, counterpartyUserId: null });
});

test('opening a payment and submitting it unchanged sends the same fields', () => {
  const fields = toFields({ amount: '1,500.50', paidTime: '00:10', referenceId: 'A1', allocationTargets: ['fine'] });
  expect(toFields(toFormValues(fields, 'asha', TIME_ZONE))).toEqual(fields);
});

test('the counterparty cannot be the member', () => {
  const { error } = parseForm({ direction: 'to_member', counterpartyUserId: 'sunita' });
  expect(error.issues).toMatchObject([{ path: ['counterpartyUserId'] }]);
});

test('a payout cannot exceed the open amount of its due', () => {
  const { error } = parseForm({ direction: 'from_org', dueId: 'due', amount: '500.01' }, 500_00);
  expect(error.issues).toMatchObject([{ path: ['amount'], message: 'payments.payoutTooLarge' }]);
});

test('a missing counterparty is reported together with a missing amount', () => {
  const { error } = parseForm({ direction: 'to_member', amount: '' });
  expect(error.issues).toMatchObject([{ path: ['amount'] }, { path: ['counterpartyUserId'] }]);
});
