import type { TextLine } from '../../../../services';
import { parseReceipt, type Receipt } from '../parseReceipt';

/** A line of text, a line with its height, or the left and right cells of a table row. */
export type Row = string | { text: string; height: number } | [string, string];

export const CAPTURED_AT = new Date('2026-09-20T10:00:00+05:30');

const TEXT_HEIGHT = 30;
const ROW_GAP = 20;
const COLUMN_LEFTS = [50, 600];

export function buildHeadline(text: string): Row {
  return { text, height: 3 * TEXT_HEIGHT };
}

export function buildLines(rows: Row[]): TextLine[] {
  let nextTop = 200;
  return rows.flatMap(row => {
    const isSized = typeof row === 'object' && 'height' in row;
    const [texts, height] = isSized ? [[row.text], row.height] : [[row].flat(), TEXT_HEIGHT];
    const top = nextTop;
    nextTop += height + ROW_GAP;
    return texts.map((text, index) => ({
      text,
      frame: { left: COLUMN_LEFTS[index] ?? 0, top, width: (text.length * height) / 2, height },
    }));
  });
}

export function parseRows(...rows: Row[]): Receipt {
  return parseReceipt(buildLines(rows), CAPTURED_AT);
}
