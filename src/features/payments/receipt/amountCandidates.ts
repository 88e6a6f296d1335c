import { findFigures, type Figure } from './figures';
import {
  findLabels,
  findLineAbove,
  findLineBelow,
  findLineToLeft,
  getMedianHeight,
  hasLetters,
  stripIcons,
  type Line,
} from './layout';
import { parseName } from './name';
import { matchTime } from './time';

export interface Candidate extends Figure {
  line: Line;
  /** Text height as a multiple of the median; 0 for a figure that counts only if it is printed twice. */
  prominence: number;
  /** Whether it has a promotional caption or lies below the payment's details. */
  isPossibleAdvertisement: boolean;
}

export const LABELLED_PROMINENCE = 10;
const FALLBACK_PROMINENCE = 0.5;
const MAX_HEADER_LINE_COUNT = 6;
const LARGE_TEXT_RATIO = 1.3;
const MAX_FIGURES_PER_LINE = 4;

const OTHER_AMOUNT_LABEL =
  /\b(bal|balance|cash ?back|rewards?|up ?to|won|win|earn(ed)?|saved|limit|charges?|gst|discount|voucher|coupon|outstanding|payable|pre-?approved|(platform|convenience|processing|transaction) fees?)\b|^fees?\b|बैलेंस|शेष|कैशबैक|शुल्क/i;
const ADVERTISEMENT =
  /\b(cash ?back|rewards?|up ?to|coins?|points|voucher|coupon|offers?|off|get|claim|flat|apply|eligib\w+|scratch|bonus|refer|invest|insurance|(personal|instant|cash|gold) loans?|credit (limit|line)|\w+ now)\b|कैशबैक|जीतें|पाएं|ऑफर/i;
const AMOUNT_LABEL =
  /^(?:(?:total|transaction|txn|transfer(?:red)?|payment|paid|debit(?:ed)?) )?(?:amount|amt)(?: (?:paid|sent|received|transferred|debited|credited))?(?: ?\(.{1,6}\))?\W*$|^(?:कुल |भुगतान )?(?:राशि|रकम)\W*$/i;
const PAYMENT_VERB =
  /\b(paid|sent|received|debited|credited|transferred|(payment|transfer|transaction) of|successful(ly)?|(payment|transaction) (failed|pending))\b|भुगतान|भेजे|प्राप्त/i;
const MASKED_ACCOUNT = /^ ?\*\d{4}$/;
const TIME_PREFIX = /\b(in|at|on)\W*$/i;
const IDENTIFIER_PREFIX = /(\b(bank( of \w+)?|a\/c|account|no|id|ending( in| with)?|\d+)|[x*•]{2})\W*$/i;

function getStandaloneProminence(lines: Line[], line: Line, figure: Figure, heightRatio: number): number {
  // An avatar or an icon is read as one or two digits in a square frame.
  const isLargeNumber = heightRatio >= LARGE_TEXT_RATIO && line.right - line.left > 1.1 * line.height;
  if (figure.isFormatted || (isLargeNumber && line.text.length > 1)) {
    return heightRatio;
  }
  const isBesideName = heightRatio >= 1 && parseName(findLineToLeft(lines, line)?.text ?? '') !== null;
  return isBesideName && line.text.length > 1 ? FALLBACK_PROMINENCE : 0;
}

function getInlineProminence(lines: Line[], line: Line, figure: Figure, medianHeight: number): number | null {
  const prefix = line.text.slice(0, figure.startIndex);
  if (TIME_PREFIX.test(prefix) || MASKED_ACCOUNT.test(line.text.slice(figure.startIndex, figure.endIndex))) {
    return null;
  }
  // A sentence can wrap between its verb and the amount.
  const sentence =
    prefix === ''
      ? `${findLineAbove(lines, line, 1)?.text.match(/\w+ (by|for|of|with)$/)?.[0] ?? ''} ${line.text}`
      : line.text;
  if (PAYMENT_VERB.test(sentence) && (figure.isFormatted || /^(you )?(paid|sent|received)$/i.test(prefix))) {
    return Math.min(line.height / medianHeight, LARGE_TEXT_RATIO);
  }
  if (hasLetters(line.text.slice(figure.endIndex)) || (!figure.isFormatted && IDENTIFIER_PREFIX.test(prefix))) {
    return null;
  }
  // A row whose columns OCR merged is much wider than its text, or as wide as the receipt.
  const width = line.right - line.left;
  const receiptWidth = Math.max(...lines.map(other => other.right)) - Math.min(...lines.map(other => other.left));
  if (figure.isFormatted && width > 0.7 * medianHeight * line.text.length) {
    return 1;
  }
  return figure.hasCurrencySign && width > 0.9 * receiptWidth ? FALLBACK_PROMINENCE : 0;
}

function hasPromotionalCaption(lines: Line[], line: Line): boolean {
  return [findLineAbove(lines, line, 1.5), findLineBelow(lines, line, 1.5)].some(
    caption =>
      caption && ADVERTISEMENT.test(caption.text) && !findFigures(caption.text).some(other => other.isFormatted),
  );
}

/** Returns the figures that can be the amount paid, from top to bottom. */
export function findCandidates(lines: Line[]): Candidate[] {
  const medianHeight = Math.max(getMedianHeight(lines), 1);
  const hasReference = lines.some(line => /(?:^|[\s:])\d{12}$/.test(line.text));
  const lastDetailLine = lines.filter(line => matchTime(line.text)?.remainder.trim() || /\d{12}/.test(line.text)).pop();

  const toCandidates = (line: Line, figure: Figure): Candidate[] => {
    const prefix = line.text.slice(0, figure.startIndex);
    const otherText = `${stripIcons(`${prefix} `)} ${line.text.slice(figure.endIndex).replace(/^ 00\b/, '')}`;
    const isAlone = !hasLetters(otherText) && !/\d{2}/.test(otherText);
    const label = (isAlone ? findLabels(lines, line, 0)[0] : prefix) ?? '';
    if (OTHER_AMOUNT_LABEL.test(label) || ADVERTISEMENT.test(line.text)) {
      return [];
    }
    if (AMOUNT_LABEL.test(label)) {
      // After "Amount (INR)" no sign is printed, so the first digit is a digit.
      const readingsPaise = label.includes('(') ? figure.readingsPaise.slice(-1) : figure.readingsPaise;
      return [{ ...figure, readingsPaise, line, prominence: LABELLED_PROMINENCE, isPossibleAdvertisement: false }];
    }
    const prominence = isAlone
      ? getStandaloneProminence(lines, line, figure, line.height / medianHeight)
      : getInlineProminence(lines, line, figure, medianHeight);
    const isBelowDetails = lastDetailLine !== undefined && line.top > lastDetailLine.bottom;
    const isFooter = isBelowDetails && hasReference && lines.indexOf(line) > MAX_HEADER_LINE_COUNT;
    const hasCaption = hasPromotionalCaption(lines, line);
    if (prominence === null || isFooter || (isBelowDetails && hasCaption)) {
      return [];
    }
    return [{ ...figure, line, prominence, isPossibleAdvertisement: isBelowDetails || hasCaption }];
  };

  return lines.flatMap(line =>
    findFigures(line.text)
      .slice(0, MAX_FIGURES_PER_LINE)
      .flatMap(figure => toCandidates(line, figure)),
  );
}
