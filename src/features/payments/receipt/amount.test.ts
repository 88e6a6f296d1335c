import { parseReceipt } from './parseReceipt';
import { buildHeadline, buildLines, CAPTURED_AT, parseRows, type Row } from './testing/lines';

const DETAILS = ['14 Sep 2026, 6:05 pm', 'UTR: 612345678901'];

function parseAmountPaise(...rows: Row[]): number | null {
  return parseRows('Payment successful', ...rows, ...DETAILS).amountPaise;
}

describe('the currency sign', () => {
  test('"Paid 71,500" alone leaves the amount empty and offers both readings', () => {
    expect(parseRows('Paid 71,500')).toMatchObject({ amountPaise: null, amountCandidatesPaise: [150_000, 7_150_000] });
  });

  test.each(['₹', '₹ ', 'Rs. ', 'INR ', 'Z', 'F', 'R', 'T', '%', '~', '=', '?', '*', '7 '])(
    '"%s" is a sign, so the 2 after it is a digit',
    sign => {
      expect(parseAmountPaise(buildHeadline(`${sign}21,500`))).toBe(2_150_000);
    },
  );

  test.each([
    ['7500', 50_000],
    ['712,500', 1_250_000],
    ['7,500', 750_000],
    ['300', 30_000],
  ])('digit grouping decides %s', (text, expectedPaise) => {
    expect(parseAmountPaise(buildHeadline(text))).toBe(expectedPaise);
  });

  test('a second copy decides', () => {
    expect(parseAmountPaise(['Lalitha K', '23,000'], ['XXXX3415', '73,000'])).toBe(300_000);
  });

  test('an identical copy decides nothing', () => {
    expect(parseAmountPaise(['Lalitha K', '23,000'], ['XXXX3415', '23,000'])).toBeNull();
  });

  test('the amount in words decides, also over digit grouping', () => {
    expect(parseAmountPaise(buildHeadline('7500'), 'Rupees Seven Thousand Five Hundred Only')).toBe(750_000);
  });

  test('ungrouped digits with decimals are ambiguous', () => {
    expect(parseRows('Paid', buildHeadline('2500.00')).amountCandidatesPaise).toEqual([50_000, 250_000]);
  });

  test('ungrouped digits with decimals include the sign when centered under the status', () => {
    const lines = [
      { text: 'Paid', frame: { left: 490, top: 200, width: 100, height: 30 } },
      { text: '2500.00', frame: { left: 340, top: 250, width: 400, height: 90 } },
    ];
    expect(parseReceipt(lines, CAPTURED_AT).amountPaise).toBe(50_000);
  });

  test('a label that names the currency leaves no sign to misread', () => {
    expect(parseAmountPaise(['Amount (INR)', '25,000.00'])).toBe(2_500_000);
  });
});

describe('the numeral', () => {
  test.each(['₹1,5OO', '₹l,500', '₹1.500.00', '₹1 500', '₹1, 500', '₹1,500,00', '₹१,५००', 'Rs 1500/-'])(
    '%s is ₹1,500',
    text => {
      expect(parseAmountPaise(buildHeadline(text))).toBe(150_000);
    },
  );

  test('words can wrap and include paise', () => {
    expect(parseAmountPaise('Rupees One Lakh Two Hundred Nine and Fifty', 'Paise Only')).toBe(10_020_950);
  });

  test('words with a misread word are ignored', () => {
    expect(parseAmountPaise('Rupees Two Thousand Flve Hundred Only')).toBeNull();
  });

  test('words that contradict the figure offer both amounts', () => {
    const receipt = parseRows('Paid', buildHeadline('₹1,600'), 'Rupees One Thousand Five Hundred Only');
    expect(receipt.amountCandidatesPaise).toEqual([160_000, 150_000]);
  });
});

describe('other figures', () => {
  test.each<[string, Row[]]>([
    ['a balance', [['Available Balance', '₹46,223.08']]],
    ['a fee', [['Convenience fee', '₹5']]],
    ['cashback', ['Win up to ₹10,000 cashback']],
    ['a duration', ['Paid in 1.42 Seconds']],
    ['an account suffix', ['HDFC Bank 0981', 'Sent from A/c *1240']],
    ['an avatar', [buildHeadline('4')]],
  ])('%s does not replace an unread amount', (_, rows) => {
    expect(parseAmountPaise(...rows)).toBeNull();
  });

  test('a larger figure with a promotional caption loses', () => {
    expect(parseAmountPaise(['Lalitha K', '₹1,800'], buildHeadline('₹25,000'), 'Apply now')).toBe(180_000);
  });

  test('a larger figure below the details loses', () => {
    expect(parseRows('Paid', ['Lalitha K', '₹1,800'], ...DETAILS, buildHeadline('₹25,000')).amountPaise).toBe(180_000);
  });

  test('a labelled amount wins over a larger figure', () => {
    expect(parseAmountPaise(buildHeadline('₹9,000'), ['Amount', '₹1,800'])).toBe(180_000);
  });

  test('two different figures of one size are both offered', () => {
    const receipt = parseRows('Paid', ['Lalitha K', '₹1,500'], ['XXXX3415', '₹1,600']);
    expect(receipt).toMatchObject({ amountPaise: null, amountCandidatesPaise: [150_000, 160_000] });
  });

  test('a battery level is not a second copy', () => {
    const battery = { text: '50', frame: { left: 990, top: 27, width: 40, height: 30 } };
    const lines = [battery, ...buildLines(['Paid', buildHeadline('750')])];
    expect(parseReceipt(lines, CAPTURED_AT).amountPaise).toBeNull();
  });
});
