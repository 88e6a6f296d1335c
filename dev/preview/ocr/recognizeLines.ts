import { PSM, type Bbox, type Worker } from 'tesseract.js';
import type { TextLine } from '../../../src/services';
import { cropImage, encodePgm, toInkImage, type InkImage, type RgbaImage } from './inkImage';
import { findDigitsAfterRupeeSign } from './rupeeSign';

interface Word {
  text: string;
  bbox: Bbox;
}

const COLUMN_GAP_RATIO = 1.5;
const CROP_MARGIN = 16;

function toDataUrl(image: InkImage): string {
  const characters = Array.from(encodePgm(image), byte => String.fromCharCode(byte));
  return `data:image/pgm;base64,${btoa(characters.join(''))}`;
}

/** The English model has no ₹ and reads it as a digit, so the digits after the sign are recognized on their own. */
async function restoreRupeeSign(worker: Worker, image: InkImage, word: Word): Promise<Word> {
  const digitsBox = /\d/.test(word.text) ? findDigitsAfterRupeeSign(image, word.bbox) : null;
  if (!digitsBox) {
    return word;
  }
  await worker.setParameters({ tessedit_pageseg_mode: PSM.SINGLE_LINE });
  const { data } = await worker.recognize(toDataUrl(cropImage(image, digitsBox, CROP_MARGIN)));
  return { text: `₹${data.text.replace(/\s/g, '')}`, bbox: word.bbox };
}

/** Splits a row at wide gaps, since ML Kit returns each column as its own line. */
function splitColumns(words: Word[]): Word[][] {
  const columns: Word[][] = [];
  for (const word of words) {
    const column = columns.at(-1);
    const previousBox = column?.at(-1)?.bbox;
    const maxGap = COLUMN_GAP_RATIO * (word.bbox.y1 - word.bbox.y0);
    if (column && previousBox && word.bbox.x0 - previousBox.x1 <= maxGap) {
      column.push(word);
    } else {
      columns.push([word]);
    }
  }
  return columns;
}

function toTextLine(words: Word[]): TextLine {
  const left = Math.min(...words.map(word => word.bbox.x0));
  const top = Math.min(...words.map(word => word.bbox.y0));
  const right = Math.max(...words.map(word => word.bbox.x1));
  const bottom = Math.max(...words.map(word => word.bbox.y1));
  return {
    text: words.map(word => word.text).join(' '),
    frame: { left, top, width: right - left, height: bottom - top },
  };
}

/** Runs in a browser and in Node; the caller creates `worker` and decodes the image. */
export async function recognizeLines(worker: Worker, source: RgbaImage): Promise<TextLine[]> {
  const image = toInkImage(source);
  await worker.setParameters({ tessedit_pageseg_mode: PSM.SPARSE_TEXT, user_defined_dpi: '300' });
  const { data } = await worker.recognize(toDataUrl(image), {}, { blocks: true });
  const rows = (data.blocks ?? []).flatMap(block => block.paragraphs).flatMap(paragraph => paragraph.lines);
  const lines: TextLine[] = [];
  for (const row of rows) {
    const words: Word[] = [];
    for (const word of row.words) {
      words.push(await restoreRupeeSign(worker, image, word));
    }
    lines.push(...splitColumns(words).map(toTextLine));
  }
  return lines;
}
