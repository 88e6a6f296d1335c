import { findAmountInWords } from './amountInWords';
import { findFigures, type Figure } from './figures';
import { findLabels, findLineAbove, findLineBelow, getMedianHeight, stripIcons, type Line } from './layout';

export interface Amount {
  amountPaise: number | null;
  amountCandidatesPaise: number[] | null;
}

interface Candidate extends Figure {
  line: Line;
  /** Text height as a multiple of the median; 0 for a figure that counts only if it is printed twice. */
  prominence: number;
}

const MAX_CANDIDATE_COUNT = 4;
const LARGE_TEXT_RATIO = 1.3;
const RIVAL_PROMINENCE_RATIO = 0.85;
const LABELLED_PROMINENCE = 10;

const OTHER_AMOUNT_LABEL =
  /\b(bal|balance|cash ?back|rewards?|up ?to|won|win|earn(ed)?|saved|limit|charges?|gst|discount|voucher|coupon|outstanding|payable|pre-?approved|(platform|convenience|processing|transaction) fees?)\b|^fees?\b|बैलेंस|शेष|कैशबैक|शुल्क/i;
const ADVERTISEMENT = /\b(cash ?back|rewards?|up ?to|coins?|points|voucher|coupon|offer|off|get|claim|flat)\b|कैशबैक/i;
const ADVERTISEMENT_CAPTION = /^(cash ?back|off|rewards?|coins?|points|कैशबैक)( \w+)?\W*$/i;
const AMOUNT_LABEL =
  /^(?:(?:total|transaction|txn|transfer|payment|paid|debit(?:ed)?) )?(?:amount|amt)(?: (?:paid|sent|received|transferred|debited|credited))?(?: ?\(.{1,4}\))?\W*$|^(?:कुल |भुगतान )?(?:राशि|रकम)\W*$/i;
const PAYMENT_VERB =
  /\b(paid|sent|received|debited|credited|transferred|(payment|transfer|transaction) of|successful(ly)?)\b|भुगतान|भेजे|प्राप्त/i;
const IDENTIFIER_PREFIX = /(\b(bank( of \w+)?|a\/c|account|no|id|ending( in| with)?|\d+)|[x*•]{2})\W*$/i;

function hasLetters(text: string): boolean {
  return /[a-z\u0900-\u097f]{2}/i.test(text);
}

function isOtherAmount(lines: Line[], line: Line, label: string, isAlone: boolean): boolean {
  const caption = isAlone ? (findLineBelow(lines, line, 1)?.text ?? '') : '';
  return OTHER_AMOUNT_LABEL.test(label) || ADVERTISEMENT.test(line.text) || ADVERTISEMENT_CAPTION.test(caption);
}

/** Returns null when `figure` is not the amount paid. */
function getProminence(lines: Line[], line: Line, figure: Figure, medianHeight: number): number | null {
  const prefix = line.text.slice(0, figure.startIndex);
  const suffix = line.text.slice(figure.endIndex);
  const isAlone = !hasLetters(stripIcons(`${prefix} `)) && !hasLetters(suffix) && !/\d{2}/.test(prefix + suffix);
  const label = (isAlone ? findLabels(lines, line, 0)[0] : prefix) ?? '';
  if (isOtherAmount(lines, line, label, isAlone)) {
    return null;
  }
  if (AMOUNT_LABEL.test(label)) {
    return LABELLED_PROMINENCE;
  }
  const heightRatio = line.height / medianHeight;
  if (isAlone) {
    // An avatar or an icon is read as one or two digits in a square frame.
    const isLargeNumber = heightRatio >= LARGE_TEXT_RATIO && line.right - line.left > 1.1 * line.height;
    return figure.isFormatted || (isLargeNumber && line.text.length > 1) ? heightRatio : 0;
  }
  if (figure.isFormatted && PAYMENT_VERB.test(line.text)) {
    return Math.min(heightRatio, LARGE_TEXT_RATIO);
  }
  if (hasLetters(suffix) || (!figure.isFormatted && IDENTIFIER_PREFIX.test(prefix))) {
    return null;
  }
  // A frame much wider than its text is a row whose columns OCR merged, with the amount at the right.
  const isMergedRow = line.right - line.left > 0.75 * medianHeight * line.text.length;
  return figure.isFormatted && isMergedRow ? 1 : 0;
}

function areCopies(first: Candidate, second: Candidate): boolean {
  return first.readingsPaise.some(paise => second.readingsPaise.includes(paise));
}

/** Returns the figures that can be the amount paid, the most prominent first. */
function findCandidates(lines: Line[]): Candidate[] {
  const medianHeight = Math.max(getMedianHeight(lines), 1);
  const candidates = lines.flatMap(line =>
    findFigures(line.text)
      .slice(0, MAX_CANDIDATE_COUNT)
      .flatMap(figure => {
        const prominence = getProminence(lines, line, figure, medianHeight);
        return prominence === null ? [] : [{ ...figure, line, prominence }];
      }),
  );
  return candidates
    .filter(
      candidate =>
        candidate.prominence > 0 ||
        candidates.some(other => other.line !== candidate.line && areCopies(candidate, other)),
    )
    .sort((first, second) => second.prominence - first.prominence);
}

/** A centered amount whose ₹ was dropped is off center by half a character, so a centered one still has its sign. */
function isCentered(lines: Line[], line: Line): boolean {
  return [findLineAbove(lines, line), findLineBelow(lines, line)].some(
    neighbor => neighbor && Math.abs(neighbor.left + neighbor.right - line.left - line.right) < line.height / 4,
  );
}

/** Returns the readings of `candidate` that agree with its copies and, if several do, with digit grouping. */
function resolveReadings(lines: Line[], candidate: Candidate, copies: Candidate[]): number[] {
  const sharedPaise = candidate.readingsPaise.filter(paise => copies.every(copy => copy.readingsPaise.includes(paise)));
  if (sharedPaise.length === 0 || (candidate.isUngroupedDecimal && !isCentered(lines, candidate.line))) {
    return sharedPaise.length === 0 ? candidate.readingsPaise : sharedPaise;
  }
  const likelyPaise = sharedPaise.filter(paise => copies.some(copy => copy.likelyPaise.includes(paise)));
  return likelyPaise.length > 0 ? likelyPaise : sharedPaise;
}

function findPossibleAmounts(lines: Line[]): number[] {
  const candidates = findCandidates(lines);
  const wordsPaise = findAmountInWords(lines);
  const [best] = candidates;
  if (wordsPaise !== null && (!best || candidates.some(candidate => candidate.readingsPaise.includes(wordsPaise)))) {
    return [wordsPaise];
  }
  if (!best) {
    return [];
  }
  const copies = candidates.filter(candidate => areCopies(best, candidate));
  const rivals = candidates.filter(
    candidate => !copies.includes(candidate) && candidate.prominence >= best.prominence * RIVAL_PROMINENCE_RATIO,
  );
  return [
    ...resolveReadings(lines, best, copies),
    ...(wordsPaise === null ? [] : [wordsPaise]),
    ...rivals.flatMap(rival => rival.likelyPaise),
  ];
}

export function findAmount(lines: Line[]): Amount {
  const amountsPaise = [...new Set(findPossibleAmounts(lines))].slice(0, MAX_CANDIDATE_COUNT);
  return amountsPaise.length > 1
    ? { amountPaise: null, amountCandidatesPaise: amountsPaise }
    : { amountPaise: amountsPaise[0] ?? null, amountCandidatesPaise: null };
}
