import { toAsciiDigits } from '../../../lib/typedAmount';
import type { TextLine } from '../../../services';

export const MAX_LINE_COUNT = 200;
export const MAX_LINE_LENGTH = 300;

export interface Line {
  text: string;
  left: number;
  top: number;
  right: number;
  bottom: number;
  height: number;
}

const DIGIT_LIKE_RUN = /(?:\d|\b[OoIl])(?:[,.:]?[\dOoIl])*(?![A-Za-z])/g;
const STATUS_BAR_TEXT = /^\d{1,2}:\d\d(?: ?[ap]m)?(?: \S{1,5}){0,4} \d{1,3} ?%$|^(?:\S{1,5} ){0,4}\d{1,3} ?%$/i;

/** Repairs O for 0 and l for 1 inside numbers, and l for I in the words that labels depend on. */
function normalizeText(text: string): string {
  return toAsciiDigits(text.slice(0, MAX_LINE_LENGTH))
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u093c\u200b-\u200f]/g, '')
    .replace(/\bUP[l1|!](?!\w)|\bUP[Il](?=[Il]D\b)/g, 'UPI ')
    .replace(/(^| )[l1|]D\b/g, '$1ID')
    .replace(/\s+/g, ' ')
    .replace(DIGIT_LIKE_RUN, run => (/\d/.test(run) ? run.replace(/[Oo]/g, '0').replace(/[Il]/g, '1') : run))
    .trim();
}

function isStatusBar({ text, top, height }: Line): boolean {
  return STATUS_BAR_TEXT.test(text) || (/^\d{1,3}$/.test(text) && top < 1.5 * height);
}

export function hasLetters(text: string): boolean {
  return /[a-z\u0900-\u097f]{2}/i.test(text);
}

/** Returns the normalized lines from top to bottom, without the battery level of the status bar. */
export function buildLayout(textLines: TextLine[]): Line[] {
  return textLines
    .slice(0, MAX_LINE_COUNT)
    .map(({ text, frame: { left, top, width, height } }) => ({
      text: normalizeText(text),
      left,
      top,
      right: left + width,
      bottom: top + height,
      height,
    }))
    .filter(line => /[\w\u0900-\u097f]/.test(line.text) && !isStatusBar(line))
    .sort((first, second) => first.top - second.top || first.left - second.left);
}

export function getMedianHeight(lines: Line[]): number {
  const heights = lines.map(line => line.height).sort((first, second) => first - second);
  return heights[Math.floor(heights.length / 2)] ?? 0;
}

export function isSameRow(first: Line, second: Line): boolean {
  const overlap = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  return overlap > Math.min(first.height, second.height) / 2;
}

function isSameColumn(first: Line, second: Line): boolean {
  return first.left < second.right && second.left < first.right;
}

/** Whether `lower` follows `upper` with a gap of at most `maxGapRatio` times the smaller of their heights. */
export function isStacked(upper: Line, lower: Line, maxGapRatio = 2): boolean {
  const maxGap = maxGapRatio * Math.min(upper.height, lower.height);
  return lower.top > upper.top && !isSameRow(upper, lower) && lower.top - upper.bottom <= maxGap;
}

export function findLineAbove(lines: Line[], line: Line, maxGapRatio?: number): Line | undefined {
  return lines.filter(other => isSameColumn(other, line) && isStacked(other, line, maxGapRatio)).pop();
}

export function findLineBelow(lines: Line[], line: Line, maxGapRatio?: number): Line | undefined {
  return lines.find(other => isSameColumn(other, line) && isStacked(line, other, maxGapRatio));
}

/** Returns the other lines of the row of `line`, from left to right. */
function findRowNeighbors(lines: Line[], line: Line): Line[] {
  return lines
    .filter(other => other !== line && isSameRow(other, line))
    .sort((first, second) => first.left - second.left);
}

export function findLineToLeft(lines: Line[], line: Line): Line | undefined {
  return findRowNeighbors(lines, line)
    .filter(other => other.left < line.left)
    .pop();
}

export function findLineToRight(lines: Line[], line: Line): Line | undefined {
  return findRowNeighbors(lines, line).find(other => other.left > line.left);
}

/** Returns the texts that can label the value at `valueIndex` of `line`: before it, to its left, then above it. */
export function findLabels(lines: Line[], line: Line, valueIndex: number): string[] {
  const neighbors = [findLineToLeft(lines, line), findLineAbove(lines, line)];
  // A neighbor that contains a number has its own value.
  const neighborTexts = neighbors.map(neighbor => neighbor?.text ?? '').filter(text => !/\d{2}/.test(text));
  return [line.text.slice(0, valueIndex), ...neighborTexts].filter(hasLetters);
}

/** Removes the one- and two-character tokens that OCR produces for icons at either end of `text`. */
export function stripIcons(text: string): string {
  return text
    .replace(/^(?:(?:[^\w\s\u0900-\u097f₹]{1,2}|\w{0,2}[^\w\s\u0900-\u097f.:'₹]\w?|[a-zO0QV]) )+/, '')
    .replace(/(?: (?:[^\w\s\u0900-\u097f]{1,2}|[a-zOQ]))+$/, '');
}
