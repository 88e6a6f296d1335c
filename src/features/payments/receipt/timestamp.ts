import { matchDate } from './date';
import { findLabels, findLineAbove, findLineBelow, findLineToRight, type Line } from './layout';
import { matchTime } from './time';

export interface Timestamp {
  paidOn: string | null;
  paidTime: string | null;
  /** Whether a line holds the date and the time and nothing else, as on a receipt and unlike in a sentence. */
  isStandalone: boolean;
}

const DATE_LABEL = /\b(date|paid|sent|received|debited|credited|completed|transferred)\b|तारीख|दिनांक|तिथि/i;
const OTHER_DATE_LABEL =
  /\b(due|valid|expir\w+|ends?|next|till|until|before|since|expected|bill date|as o[nf]|note|remarks?|message|last login)\b/i;
const TIME_LABEL = /\btime\b|समय/i;
const CONNECTORS = /\b(at|on|ist|hrs|(mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?|sun)(day)?)\b/gi;

function hasWords(text: string): boolean {
  return /[a-z]{3}/i.test(text.replace(CONNECTORS, ''));
}

/** Finds a time printed apart from the date: under its own label, or next to `dateLine`. */
function findSeparateTime(lines: Line[], dateLine: Line | undefined): string | null {
  const labelledLines = lines.filter(
    line => matchTime(line.text) && TIME_LABEL.test(findLabels(lines, line, line.text.search(/\d/))[0] ?? ''),
  );
  const neighbors = dateLine
    ? [findLineToRight(lines, dateLine), findLineBelow(lines, dateLine), findLineAbove(lines, dateLine, 1)]
    : [];
  // The top line can be the clock of the status bar.
  const adjacentLines = neighbors.filter(
    line => line && line !== lines[0] && !hasWords(matchTime(line.text)?.remainder ?? line.text),
  );
  return [...labelledLines, ...adjacentLines].flatMap(line => matchTime(line?.text ?? '')?.time ?? [])[0] ?? null;
}

export function findTimestamp(lines: Line[], capturedAt: Date): Timestamp {
  const [best] = lines
    .flatMap(line => {
      const timeMatch = matchTime(line.text);
      const dateMatch = matchDate(timeMatch?.remainder ?? line.text, capturedAt);
      if (!dateMatch) {
        return [];
      }
      const label = findLabels(lines, line, Math.max(line.text.search(/\d/), 0))[0] ?? '';
      const isAlone = !hasWords(dateMatch.remainder);
      const score =
        (timeMatch ? 3 : 0) + (DATE_LABEL.test(label) ? 2 : 0) + Number(isAlone) + Number(dateMatch.hasYear);
      const isOtherDate = OTHER_DATE_LABEL.test(label) && !(timeMatch && isAlone);
      return score === 0 || isOtherDate ? [] : [{ line, date: dateMatch.date, time: timeMatch?.time, isAlone, score }];
    })
    .sort((first, second) => second.score - first.score);
  return {
    paidOn: best?.date ?? null,
    paidTime: best?.time ?? findSeparateTime(lines, best?.line),
    isStandalone: best?.time !== undefined && best.isAlone,
  };
}
