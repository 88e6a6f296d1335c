export const MAX_AMOUNT_PAISE = 10_000_000 * 100;

type AmountError = 'empty' | 'malformed' | 'too_many_decimals' | 'zero' | 'too_large';
export type ParsedAmount = { paise: number; error?: undefined } | { paise?: undefined; error: AmountError };

const DEVANAGARI_ZERO = 0x0966;
// Plain digits, lakh grouping (1,50,000) or thousands grouping (150,000), then optional decimals.
const AMOUNT_PATTERN = /^(\d*|\d{1,2}(?:,\d{2})*,\d{3}|\d{1,3}(?:,\d{3})+)(?:\.(\d*))?$/;

export function toAsciiDigits(text: string): string {
  return text.replace(/[०-९]/g, digit => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
}

/** Parses rupees as people type them, straight to paise and with no floating-point step. */
export function parseAmount(text: string): ParsedAmount {
  const figure = toAsciiDigits(text)
    .trim()
    .replace(/^(₹|rs\.?|inr)\s*|\s*\/-$/gi, '');
  if (figure === '') {
    return { error: 'empty' };
  }
  const match = AMOUNT_PATTERN.exec(figure);
  if (!match) {
    return { error: 'malformed' };
  }
  const [, rupees = '', decimals = ''] = match;
  if (decimals.length > 2) {
    return { error: 'too_many_decimals' };
  }
  const paise = Number(rupees.replace(/,/g, '') + decimals.padEnd(2, '0'));
  if (paise === 0) {
    return { error: 'zero' };
  }
  return paise > MAX_AMOUNT_PAISE ? { error: 'too_large' } : { paise };
}
