const DAY_MS = 86_400_000;
const INDIA_UTC_OFFSET_MS = 5.5 * 3_600_000;

// Hindi names have no nukta, which the layout removes.
const MONTH_PATTERNS = [
  '[j)]an(?:uary)?|जन(?:वरी)?',
  'feb(?:ruary)?|फर(?:वरी)?',
  'mar(?:ch)?|मार्च',
  'apr(?:il)?|अप्रैल',
  'may|मई',
  '[j)]une?|जून',
  '[j)]u[li1]y?|जुल(?:ाई)?',
  'aug(?:ust)?|अग(?:स्त)?',
  'sep(?:t|tember)?|सित(?:ंबर|म्बर)?',
  '[o0]ct(?:ober)?|अक्[टत]ू(?:बर)?',
  'n[o0]v(?:ember)?|नव(?:ंबर|म्बर)?',
  'dec(?:ember)?|दिस(?:ंबर|म्बर)?',
];
const MONTHS = MONTH_PATTERNS.map(pattern => new RegExp(`^(?:${pattern})$`, 'i'));
const MONTH = String.raw`(${MONTH_PATTERNS.join('|')})(?![a-z\u0900-\u0963])[.॰]?`;
const DAY = String.raw`(\d{1,2})(?:st|nd|rd|th)?`;
const YEAR = String.raw`(?:[ ,/'’‘-]{0,3}(20\d\d|\d\d)(?![\d:]))?`;

/** Each format with the indexes of its day, month and year groups. */
const FORMATS: [RegExp, number, number, number][] = [
  [/\b(20\d\d)[/-](\d\d)[/-](\d\d)(?!\d)/, 3, 2, 1],
  [/\b(\d{1,2}) ?[/.-] ?(\d{1,2}) ?[/.-] ?(20\d\d|\d\d)\b/, 1, 2, 3],
  [new RegExp(String.raw`\b${DAY}[ /-]?${MONTH}${YEAR}`, 'i'), 1, 2, 3],
  [new RegExp(String.raw`(?:^|[^a-z])${MONTH} ?${DAY}\b${YEAR}`, 'i'), 2, 1, 3],
];
const RELATIVE_DAY = /\b(today)\b|\byesterday\b|(?:^| )(?:(आज)|कल)(?![\u0900-\u097f])/i;

export interface DateMatch {
  /** YYYY-MM-DD. */
  date: string;
  hasYear: boolean;
  /** The text without the date. */
  remainder: string;
}

function formatDate(timestampMs: number): string {
  return new Date(timestampMs).toISOString().slice(0, 10);
}

function parseMonth(text: string): number {
  return Number(text) || MONTHS.findIndex(month => month.test(text)) + 1;
}

/** Returns the first of `years` in which the day exists and is not after `latestMs`. */
function resolveDate(day: number, month: number, years: number[], latestMs: number): string | null {
  const timestampMs = years
    .map(year => Date.UTC(year, month - 1, day))
    .find(candidateMs => new Date(candidateMs).getUTCMonth() === month - 1 && candidateMs <= latestMs);
  return timestampMs === undefined ? null : formatDate(timestampMs);
}

/** Matches a day-first date that is not after `capturedAt`, taken in India whatever the device's time zone. */
export function matchDate(text: string, capturedAt: Date): DateMatch | null {
  const capturedMs = capturedAt.getTime() + INDIA_UTC_OFFSET_MS;
  const capturedYear = new Date(capturedMs).getUTCFullYear();
  for (const [pattern, dayIndex, monthIndex, yearIndex] of FORMATS) {
    const match = pattern.exec(text);
    if (match) {
      const year = match[yearIndex];
      const years = year ? [2000 + (Number(year) % 100)] : [capturedYear, capturedYear - 1];
      const date = resolveDate(Number(match[dayIndex]), parseMonth(match[monthIndex] ?? ''), years, capturedMs);
      return date ? { date, hasYear: year !== undefined, remainder: text.replace(pattern, ' ') } : null;
    }
  }
  const relativeDay = RELATIVE_DAY.exec(text);
  if (!relativeDay || Number.isNaN(capturedMs)) {
    return null;
  }
  const isToday = (relativeDay[1] ?? relativeDay[2]) !== undefined;
  const date = formatDate(isToday ? capturedMs : capturedMs - DAY_MS);
  return { date, hasYear: false, remainder: text.replace(RELATIVE_DAY, ' ') };
}
