import type { ImageResizer } from '../../src/services';
import { readBlob } from './browserStorage';

export function chooseFile(): Promise<string | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.onchange = () => resolve(input.files?.[0] ? URL.createObjectURL(input.files[0]) : null);
    input.oncancel = () => resolve(null);
    input.click();
  });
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
