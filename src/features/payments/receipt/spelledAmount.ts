import { findLineBelow, type Line } from './layout';

const UNITS =
  `one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen
  eighteen nineteen`.split(/\s+/);
const TENS = ['twenty', 'thirty', 'forty', 'fifty', 'sixty', 'seventy', 'eighty', 'ninety'];
const WORD_VALUES = new Map([
  ['zero', 0],
  ...UNITS.map((word, index) => [word, index + 1] as const),
  ...TENS.map((word, index) => [word, (index + 2) * 10] as const),
]);
const MULTIPLIERS = new Map([
  ['thousand', 1000],
  ['lakh', 100_000],
  ['lakhs', 100_000],
  ['lac', 100_000],
  ['crore', 10_000_000],
]);

/** Returns null at an unknown word, since skipping a misread word would change the value. */
function parseNumberWords(text: string): number | null {
  let total = 0;
  let group = 0;
  for (const word of text.match(/[a-z\d|]+/g) ?? []) {
    const value = WORD_VALUES.get(word);
    const multiplier = MULTIPLIERS.get(word);
    if (value !== undefined) {
      group += value;
    } else if (word === 'hundred') {
      group *= 100;
    } else if (multiplier !== undefined) {
      total += group * multiplier;
      group = 0;
    } else if (!/^(and|rupees?|rs|inr)$/.test(word)) {
      return null;
    }
  }
  return total + group;
}

function parseAmountWords(text: string): number | null {
  const phrase = /^(?:amount )?(?:in words)?(.*) (?:only|rupees)\W*$/.exec(text.toLowerCase())?.[1] ?? '';
  const [, rupeeWords = phrase, paiseWords = ''] = /^(.*) (?:and|rupees) (.*pais[ae].*)$/.exec(phrase) ?? [];
  const rupees = parseNumberWords(rupeeWords);
  const paise = parseNumberWords(paiseWords.replace(/pais[ae]/, ''));
  return rupees && paise !== null && paise < 100 ? rupees * 100 + paise : null;
}

/** Finds "Rupees Two Thousand Only", on one line or wrapped over two, and returns it in paise. */
export function findSpelledAmount(lines: Line[]): number | null {
  const firstLine = lines.find(line => /\b(rupees|hundred|thousand|lakhs?)\b/i.test(line.text));
  if (!firstLine) {
    return null;
  }
  const wrappedText = `${firstLine.text} ${findLineBelow(lines, firstLine)?.text ?? ''}`;
  return parseAmountWords(wrappedText) ?? parseAmountWords(firstLine.text);
}
