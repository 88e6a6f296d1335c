/** @jest-environment node */
import fs from 'node:fs';
import path from 'node:path';
import { PNG } from 'pngjs';
import { createWorker, OEM, type Worker } from 'tesseract.js';
import {
  CASES_DIRECTORY,
  findMismatches,
  type ReceiptCase,
} from '../../../src/features/payments/receipt/testing/cases';
import { recognizeLines } from './recognizeLines';

const IMAGES_DIRECTORY = path.join(CASES_DIRECTORY, 'images');
const labels: Record<string, ReceiptCase> = JSON.parse(
  fs.readFileSync(path.join(IMAGES_DIRECTORY, 'expected.json'), 'utf8'),
);

let worker: Worker;

beforeAll(async () => {
  const langPath = path.resolve('node_modules/@tesseract.js-data/eng/4.0.0_best_int');
  worker = await createWorker('eng', OEM.LSTM_ONLY, { langPath, cacheMethod: 'none' });
});

afterAll(() => worker.terminate());

async function recognizeFile(fileName: string) {
  // Tesseract converts JPEG to PNG, so one decoder serves both formats.
  const { data } = await worker.recognize(path.join(IMAGES_DIRECTORY, fileName), {}, { text: false, imageColor: true });
  return recognizeLines(worker, PNG.sync.read(Buffer.from(data.imageColor?.split(',')[1] ?? '', 'base64')));
}

test.each(Object.entries(labels))('every field of %s is extracted', async (fileName, label) => {
  expect(findMismatches({ ...label, id: fileName, lines: await recognizeFile(fileName) })).toEqual([]);
});

test('the columns of a table row are separate lines', async () => {
  const texts = (await recognizeFile('bank-light-balance.png')).map(line => line.text);
  expect(texts).toEqual(expect.arrayContaining(['Amount', 'Rs. 12,000.00']));
});
