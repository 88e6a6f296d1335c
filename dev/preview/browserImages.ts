import type { ImageResizer } from '../../src/services';
import { openFileDialog } from './browserFilePicker';
import { readBlob } from './browserStorage';

export async function chooseFile(): Promise<string | null> {
  const file = await openFileDialog();
  return file && URL.createObjectURL(file);
}

export const browserImageResizer: ImageResizer = {
  async downscaleImage(uri, maxSidePixels) {
    const bitmap = await createImageBitmap(await readBlob(uri));
    const scale = Math.min(1, maxSidePixels / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 }));
  },
};
