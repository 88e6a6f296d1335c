import fc from 'fast-check';
import { MAX_LINE_COUNT, MAX_LINE_LENGTH } from './layout';
import { parseReceipt } from './parseReceipt';
import { findMismatches, loadCases, type Field } from './testing/cases';
import { buildHeadline, buildLines, CAPTURED_AT, parseRows, type Row } from './testing/lines';

describe.each(['cases.jsonl', 'other-layouts.jsonl'])('%s', fileName => {
  const cases = loadCases(fileName);
  const mismatches = cases.flatMap(findMismatches);

  test.each<[Field, number]>([
    ['amount_paise', 0.95],
    ['reference_id', 0.98],
    ['paid_on', 0.95],
    ['paid_time', 0.95],
    ['payer_name', 0.85],
    ['payee_name', 0.85],
    ['outcome', 0.95],
  ])('%s has an accuracy of at least %d', (field, minAccuracy) => {
    const errorCount = mismatches.filter(mismatch => mismatch.field === field).length;
    expect(1 - errorCount / cases.length).toBeGreaterThanOrEqual(minAccuracy);
  });

  test('at most 1% of filled amounts are wrong', () => {
    const filled = cases.filter(({ lines, captured_at }) => parseReceipt(lines, new Date(captured_at)).amountPaise);
    const wrong = mismatches.filter(({ field, actual }) => field === 'amount_paise' && actual !== null);
    expect(wrong.length / filled.length).toBeLessThanOrEqual(0.01);
  });

  test('the order of the lines does not matter', () => {
    const reversed = cases.map(receiptCase => ({ ...receiptCase, lines: [...receiptCase.lines].reverse() }));
    expect(reversed.flatMap(findMismatches)).toEqual(mismatches);
  });
});

test.each<[string, Row[]]>([
  ['a blank image', []],
  ['a payment request', ['From Sunita Devi', buildHeadline('₹500'), 'Expires on 4 Sep 2026, 6:05 pm']],
  ['a chat', ['I have sent ₹1,500 yesterday', '9:02 am', 'Received, thank you']],
  ['a history screen', ['Paid to Renu', '₹500', 'Paid to Lalitha K', '₹900', 'Received from Imran', '₹145']],
])('%s leaves every field empty', (_, rows) => {
  expect(Object.values(parseRows(...rows)).filter(value => value !== null)).toEqual([]);
});

test('an invalid capture time leaves the date empty', () => {
  expect(parseReceipt(buildLines(['Paid', 'Today, 6:05 pm']), new Date(NaN)).paidOn).toBeNull();
});

test('arbitrary lines never give both an amount and candidates', () => {
  const token = fc.oneof(fc.constantFrom('Paid', 'to', '₹', '71,500', '750', 'UTR', '4 Sep', '6:05'), fc.string());
  const line = fc.record({
    text: fc.array(token, { maxLength: 4 }).map(tokens => tokens.join(' ')),
    frame: fc.record({ left: fc.nat(900), top: fc.nat(900), width: fc.nat(900), height: fc.nat(90) }),
  });
  fc.assert(
    fc.property(fc.array(line), lines => {
      const { amountPaise, amountCandidatesPaise } = parseReceipt(lines, CAPTURED_AT);
      return amountPaise === null || amountCandidatesPaise === null;
    }),
    { seed: 1, numRuns: 500 },
  );
});

describe('huge input', () => {
  test('lines after the limit are not read', () => {
    expect(parseRows(...Array<Row>(MAX_LINE_COUNT).fill('Note'), 'UTR: 612345678901').referenceId).toBeNull();
  });

  test('characters after the limit are not read', () => {
    expect(parseRows(`${'x'.repeat(MAX_LINE_LENGTH)} UTR: 612345678901`).referenceId).toBeNull();
  });

  // Catastrophic backtracking in a pattern would exceed Jest's timeout.
  test.each(['1', '1 ', '11,', ',111', '₹750 ', 'paid ', 'to Aa ', 'a', '@ ', '1l', 'one hundred ', 'क '])(
    '10,000 long lines of "%s" terminate',
    fragment => {
      const lines = buildLines(['Paid', ...Array<Row>(10_000).fill(`${fragment.repeat(1000)}!x`)]);
      expect(parseReceipt(lines, CAPTURED_AT).outcome).toBe('success');
    },
  );
});
