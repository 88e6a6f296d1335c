const CURRENCY_SYMBOLS: Record<string, string> = { INR: '₹', USD: '$', EUR: '€', GBP: '£' };

export function getCurrencySymbol(currency: string): string {
  return CURRENCY_SYMBOLS[currency] ?? `${currency} `;
}

/** Lakh grouping. Hermes' own number formatting differs between phones. */
export function groupDigits(digits: string): string {
  return digits.replace(/\B(?=(\d{2})*\d{3}$)/g, ',');
}

/** Grouped rupees, with paise only when there are some. */
export function formatFigure(paise: number): string {
  const digits = String(Math.abs(paise)).padStart(3, '0');
  const rupees = groupDigits(digits.slice(0, -2));
  const decimals = digits.slice(-2);
  return decimals === '00' ? rupees : `${rupees}.${decimals}`;
}

export function formatMoney(paise: number, currency = 'INR'): string {
  return `${paise < 0 ? '−' : ''}${getCurrencySymbol(currency)}${formatFigure(paise)}`;
}

/** "24%", or "1.5%". */
export function formatPercent(basisPoints: number): string {
  return `${basisPoints / 100}%`;
}
