import { useEffect, useEffectEvent, useState } from 'react';
import type { PaymentCreate } from '../../../api';
import { AppError } from '../../../lib/AppError';
import { getNow } from '../../../lib/serverClock';
import { useServices } from '../../../services';
import type { LocalImage } from '../../../services/checkImage';
import { type ImagePickerState, useImagePicker } from '../../../ui';
import { parseReceipt, type Receipt } from '../receipt/parseReceipt';

const MAX_TEXT_LENGTH = 5000;
const MAX_SIDE_PIXELS = 1920;

export interface Screenshot {
  /** A file on the phone, which Submit uploads. */
  image: LocalImage | null;
  /** The image that the server already has for the payment being edited. */
  storedImageKey: string | null;
  receipt: Receipt | null;
  ocrRaw: PaymentCreate['ocrRaw'];
}

export const NO_SCREENSHOT: Screenshot = { image: null, storedImageKey: null, receipt: null, ocrRaw: null };

export interface ScreenshotPicker {
  screenshot: Screenshot;
  isReading: boolean;
  pickScreenshot(): Promise<void>;
  removeScreenshot(): void;
  notice: ImagePickerState['notice'];
}

export function hasImage({ image, storedImageKey }: Screenshot): boolean {
  return image !== null || storedImageKey !== null;
}

/**
 * Picks a screenshot, reads it on the phone at full size, then downscales it. A refused file leaves the earlier
 * screenshot in place. An initial image with no `ocrRaw`, such as a shared one, is read on mount.
 */
export function useScreenshot(
  initialScreenshot: Screenshot,
  onRead: (receipt: Receipt, previousReceipt: Receipt | null) => void,
): ScreenshotPicker {
  const { imageResizer, textRecognition } = useServices();
  const { pickImage, notice } = useImagePicker();
  const [screenshot, setScreenshot] = useState(initialScreenshot);
  const [readingImage, setReadingImage] = useState(initialScreenshot.ocrRaw ? null : initialScreenshot.image);
  const [error, setError] = useState<AppError | null>(null);

  const readImage = useEffectEvent(async ({ uri }: LocalImage) => {
    // When recognition fails, the user types the details.
    const lines = await textRecognition.recognizeText(uri).catch(() => []);
    const receipt = parseReceipt(lines, getNow());
    const text = [...lines.map(line => line.text).join('\n')].slice(0, MAX_TEXT_LENGTH).join('');
    try {
      const image = { uri: await imageResizer.downscaleImage(uri, MAX_SIDE_PIXELS), mimeType: 'image/jpeg' };
      const ocrRaw = { text, amountPaise: receipt.amountPaise, outcome: receipt.outcome };
      setScreenshot({ image, storedImageKey: null, receipt, ocrRaw });
      onRead(receipt, screenshot.receipt);
    } catch (caughtError) {
      setError(new AppError('image_unsupported', `The image could not be decoded: ${String(caughtError)}`));
    }
    setReadingImage(null);
  });

  useEffect(() => {
    if (readingImage) {
      void readImage(readingImage);
    }
  }, [readingImage]);

  return {
    screenshot: readingImage ? { ...NO_SCREENSHOT, image: readingImage } : screenshot,
    isReading: readingImage !== null,
    async pickScreenshot() {
      setError(null);
      setReadingImage(await pickImage());
    },
    removeScreenshot: () => setScreenshot(NO_SCREENSHOT),
    notice: error ? { error } : notice,
  };
}
