import type { Bbox } from 'tesseract.js';
import type { InkImage } from './inkImage';

const INK_THRESHOLD = 128;
const BAR_COVERAGE = 0.85;
const ICON_COVERAGE = 0.62;

/** Returns the fraction of the pixels of `box` that are ink. */
function measureCoverage(image: InkImage, { x0, y0, x1, y1 }: Bbox): number {
  let inkCount = 0;
  for (let y = y0; y < y1; y++) {
    inkCount += image.pixels.subarray(y * image.width + x0, y * image.width + x1).filter(isInk).length;
  }
  return inkCount / ((x1 - x0) * (y1 - y0));
}

function isInk(luminance: number): boolean {
  return luminance < INK_THRESHOLD;
}

/** Returns each maximal range of coordinates in [start, end) that satisfy `predicate`. */
function findRuns(start: number, end: number, predicate: (coordinate: number) => boolean): [number, number][] {
  const runs: [number, number][] = [];
  for (let coordinate = start; coordinate < end; coordinate++) {
    const lastRun = runs.at(-1);
    if (predicate(coordinate)) {
      if (lastRun?.[1] === coordinate) {
        lastRun[1]++;
      } else {
        runs.push([coordinate, coordinate + 1]);
      }
    }
  }
  return runs;
}

function splitGlyphs(image: InkImage, box: Bbox): Bbox[] {
  return findRuns(box.x0, box.x1, x => measureCoverage(image, { ...box, x0: x, x1: x + 1 }) > 0).map(([x0, x1]) => {
    const rows = findRuns(box.y0, box.y1, y => measureCoverage(image, { x0, x1, y0: y, y1: y + 1 }) > 0);
    return { x0, x1, y0: rows[0]?.[0] ?? box.y0, y1: rows.at(-1)?.[1] ?? box.y1 };
  });
}

/** ₹ has two bars in its upper half with nothing between their left ends, unlike any digit or letter. */
function isRupeeSign(image: InkImage, glyph: Bbox): boolean {
  const [width, height] = [glyph.x1 - glyph.x0, glyph.y1 - glyph.y0];
  const [upperBar, lowerBar] = findRuns(
    glyph.y0,
    glyph.y0 + 0.4 * height,
    y => measureCoverage(image, { ...glyph, y0: y, y1: y + 1 }) >= BAR_COVERAGE,
  );
  if (!upperBar || !lowerBar || width > height) {
    return false;
  }
  const gapY = Math.floor((upperBar[1] + lowerBar[0]) / 2);
  return measureCoverage(image, { x0: glyph.x0, x1: glyph.x0 + Math.ceil(width / 4), y0: gapY, y1: gapY + 1 }) === 0;
}

function isFilledIcon(image: InkImage, glyph: Bbox, textHeight: number): boolean {
  return glyph.x1 - glyph.x0 > 0.7 * textHeight && measureCoverage(image, glyph) > ICON_COVERAGE;
}

/** If the word in `box` starts with ₹, returns the box of the digits after it, without a trailing icon. */
export function findDigitsAfterRupeeSign(image: InkImage, box: Bbox): Bbox | null {
  const [sign, ...glyphs] = splitGlyphs(image, box);
  if (!sign || !isRupeeSign(image, sign)) {
    return null;
  }
  const lastDigit = glyphs.filter(glyph => !isFilledIcon(image, glyph, sign.y1 - sign.y0)).at(-1);
  return lastDigit ? { ...box, x0: sign.x1, x1: lastDigit.x1 } : null;
}
