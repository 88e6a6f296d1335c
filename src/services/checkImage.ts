import { AppError } from '../lib/AppError';
import type { Files } from './storage';

export interface LocalImage {
  uri: string;
  mimeType: string;
}

const MAX_IMAGE_BYTES = 8 * 1024 * 1024;
const SIGNATURES = {
  'image/jpeg': [0xff, 0xd8, 0xff],
  'image/png': [0x89, 0x50, 0x4e, 0x47],
};

/** Checks the content, because pickers and sharing apps label files unreliably. */
export async function checkImage(files: Files, uri: string): Promise<LocalImage> {
  const header = await files.readFirstBytes(uri, 4);
  const match = Object.entries(SIGNATURES).find(([, bytes]) => bytes.every((byte, index) => header[index] === byte));
  if (!match) {
    throw new AppError('image_unsupported', 'The file has neither a JPEG nor a PNG signature.');
  }
  const byteCount = await files.getSize(uri);
  if (byteCount > MAX_IMAGE_BYTES) {
    throw new AppError('image_too_large', `The file has ${byteCount} bytes; the limit is ${MAX_IMAGE_BYTES}.`);
  }
  return { uri, mimeType: match[0] };
}
