import type { Bbox } from 'tesseract.js';

export interface RgbaImage {
  width: number;
  height: number;
  data: ArrayLike<number>;
}

/** One byte a pixel: black text on white, whatever the colors of the source. */
export interface InkImage {
  width: number;
  height: number;
  pixels: Uint8Array;
}

const CONTRAST_GAIN = 1.4;

/**
 * Subtracts each row's median luminance. Tesseract applies one threshold to the whole image, which loses the text
 * of a colored header or a dark theme.
 */
export function toInkImage({ width, height, data }: RgbaImage): InkImage {
  const pixels = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    const row = new Uint8Array(width).map((_, x) => {
      const offset = (y * width + x) * 4;
      return 0.3 * (data[offset] ?? 0) + 0.59 * (data[offset + 1] ?? 0) + 0.11 * (data[offset + 2] ?? 0);
    });
    const background = row.slice().sort()[Math.floor(width / 2)] ?? 0;
    pixels.set(
      row.map(luminance => Math.max(0, 255 - CONTRAST_GAIN * Math.abs(luminance - background))),
      y * width,
    );
  }
  return { width, height, pixels };
}

/** Encodes `image` as a binary PGM file, which Tesseract reads. */
export function encodePgm({ width, height, pixels }: InkImage): Uint8Array<ArrayBuffer> {
  const header = new TextEncoder().encode(`P5\n${width} ${height}\n255\n`);
  const file = new Uint8Array(header.length + pixels.length);
  file.set(header);
  file.set(pixels, header.length);
  return file;
}

/** Copies `box` of `image` onto a white margin of `margin` pixels. */
export function cropImage(image: InkImage, { x0, y0, x1, y1 }: Bbox, margin: number): InkImage {
  const [width, height] = [x1 - x0 + 2 * margin, y1 - y0 + 2 * margin];
  const pixels = new Uint8Array(width * height).fill(255);
  for (let y = y0; y < y1; y++) {
    pixels.set(image.pixels.subarray(y * image.width + x0, y * image.width + x1), (y - y0 + margin) * width + margin);
  }
  return { width, height, pixels };
}
