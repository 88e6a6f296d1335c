import { parseAmount } from '../../../lib/typedAmount';

/** A number in a line of text that can be an amount. */
export interface Figure {
  startIndex: number;
  endIndex: number;
  hasCurrencySign: boolean;
  /** Whether it has a currency sign, digit grouping or decimals. */
  isFormatted: boolean;
  /** Every amount that the characters can stand for. */
  readingsPaise: number[];
  /** The readings whose digit grouping an Indian app would print. */
  likelyPaise: number[];
  /** `7500.00`: bank apps print decimals without commas, so the missing comma is weak evidence. */
  isUngroupedDecimal: boolean;
}

/** Matches an amount inside a longer pattern, whatever its sign. The lookahead prevents backtracking into it. */
export const FIGURE_PATTERN = String.raw`(?:rs\.? ?|inr ?|[^\s\d] ?)?\d[\d,.]*(?![\d,.])`;

// The sign as printed, then as OCR misreads it. A misread digit is a sign only when a space follows it.
const CURRENCY_SIGN = String.raw`(?:₹|[Rr][Ss][.,]?|INR|रु\.?|र|[ZzFRT%~=?*¥£€$&<]) ?|[237] (?!0|20\d\d\b)`;
// OCR confuses commas, periods and spaces; the count of digits after one tells a group from decimals.
const NUMERAL = String.raw`\d+(?:(?:, ?\d\d)*(?:, ?|[. ])\d{3}(?!\d))*(?:\.\d{1,2}|,\d\d)?`;
const FIGURE = new RegExp(
  String.raw`(?:^|[\s:(+-]|(?=₹))(${CURRENCY_SIGN})?(${NUMERAL})(?:/-)?(?=$|[\s)]|[.,!](?!\d))`,
  'g',
);
const SIGN_LIKE_DIGIT = /^[237][1-9]/;
const INDIAN_GROUPING = /^(?:\d{1,3}|\d{1,2}(?:,\d\d)*,\d{3})(?:\.|$)/;
const MAX_UNGROUPED_DIGIT_COUNT = 7;

function toPaise(numerals: string[]): number[] {
  return numerals.flatMap(numeral => parseAmount(numeral).paise ?? []);
}

function normalizeSeparators(numeral: string): string {
  return numeral
    .replace(/, /g, ',')
    .replace(/[. ](?=\d{3})/g, ',')
    .replace(/(,\d{3}),(\d\d)$/, '$1.$2');
}

export function findFigures(text: string): Figure[] {
  return [...text.matchAll(FIGURE)].flatMap(match => {
    const hasCurrencySign = match[1] !== undefined;
    const numeral = normalizeSeparators(match[2] ?? '');
    if (/^0\d/.test(numeral) || numeral.search(/\D|$/) > MAX_UNGROUPED_DIGIT_COUNT) {
      return [];
    }
    const numerals = !hasCurrencySign && SIGN_LIKE_DIGIT.test(numeral) ? [numeral.slice(1), numeral] : [numeral];
    const readingsPaise = toPaise(numerals);
    const groupedPaise = toPaise(numerals.filter(candidate => INDIAN_GROUPING.test(candidate)));
    const figure: Figure = {
      startIndex: match.index,
      endIndex: match.index + match[0].length,
      hasCurrencySign,
      isFormatted: hasCurrencySign || /[,.]/.test(match[2] ?? ''),
      readingsPaise,
      likelyPaise: groupedPaise.length > 0 ? groupedPaise : readingsPaise,
      isUngroupedDecimal: /^\d{4,}\./.test(numeral),
    };
    return readingsPaise.length > 0 ? [figure] : [];
  });
}
