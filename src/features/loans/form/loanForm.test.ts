import { i18n } from '../../../i18n';
import { createLoanSchema, getInitialValues, toDraft, toTerms } from './loanForm';

const TERMS = {
  method: 'emi',
  principalPaise: 20_000_00,
  annualRateBasisPoints: 15_00,
  termMonths: 24,
  feePaise: 400_00,
  firstDueDate: null,
} as const;

const parseForm = (values, terms = TERMS) =>
  createLoanSchema(i18n.t).safeParse({ ...getInitialValues(terms), ...values });

test.each([0, 10_00, 15_00, 17_07, 120_00])('an annual rate of %d basis points survives the form', rate => {
  const terms = { ...TERMS, annualRateBasisPoints: rate };

  expect(toTerms(parseForm({}, terms).data)).toEqual(terms);
});

test('a monthly rate is sent as an annual rate', () => {
  expect(toTerms(parseForm({ rate: '1.15', ratePeriod: 'month' }).data).annualRateBasisPoints).toBe(13_80);
});

test('a running loan drops a fee that was typed before the switch', () => {
  expect(toDraft(parseForm({ isOpening: true, firstDueDate: '2027-02-01' }).data).feePaise).toBe(0);
});

test.each([
  [{ term: '0' }, 'Enter 1 to 360 months.'],
  [{ term: '361' }, 'Enter 1 to 360 months.'],
  [{ rate: '10.01', ratePeriod: 'month' }, 'At most 10% a month, or 120% a year.'],
  [{ isOpening: true }, 'Choose the date of the next installment.'],
  [
    { isOpening: true, firstDueDate: '2027-02-01', method: 'flat' },
    expect.stringMatching(/^Enter the amount first lent/),
  ],
])('%j is refused', (values, message) => {
  expect(parseForm(values).error.issues.map(issue => issue.message)).toEqual([message]);
});
