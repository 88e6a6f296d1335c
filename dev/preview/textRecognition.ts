import workerPath from 'tesseract.js/dist/worker.min.js?url';
import corePath from 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js?url';
import type { TextRecognition } from '../../src/services';
import { readBlob } from './browserStorage';

async function decodeImage(uri: string): Promise<ImageData> {
  const bitmap = await createImageBitmap(await readBlob(uri));
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext('2d')!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0);
  bitmap.close();
  return context.getImageData(0, 0, width, height);
}

/** Tesseract in place of ML Kit. Vite serves the worker and the core, and the language file from `publicDir`. */
export const previewTextRecognition: TextRecognition = {
  async recognizeText(uri) {
    const [{ createWorker, OEM }, { recognizeLines }, image] = await Promise.all([
      import('tesseract.js'),
      import('./ocr/recognizeLines'),
      decodeImage(uri),
    ]);
    const worker = await createWorker('eng', OEM.LSTM_ONLY, { workerPath, corePath, langPath: location.origin });
    try {
      return await recognizeLines(worker, image);
    } finally {
      await worker.terminate();
    }
  },
};
