import { v4 as createUuid } from 'uuid';
import type { LocalImage } from './checkImage';
import type { Files } from './storage';

/** A file in the `durable` area. */
export interface StoredImage {
  fileName: string;
  mimeType: string;
}

/** The system may delete a picked or shared file at any time, so an image that must last needs its own copy. */
export async function storeImage(files: Files, { uri, mimeType }: LocalImage): Promise<StoredImage> {
  const fileName = `${createUuid()}.${mimeType === 'image/png' ? 'png' : 'jpg'}`;
  await files.copyFile(uri, 'durable', fileName);
  return { fileName, mimeType };
}
