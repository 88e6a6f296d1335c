import { useState } from 'react';
import type { PaymentCreate } from '../../../api';
import { getNow } from '../../../lib/serverClock';
import { useServices } from '../../../services';
import type { LocalImage } from '../../../services/checkImage';
import { type ImagePickerState, useImagePicker } from '../../../ui';
import { parseReceipt, type Receipt } from '../receipt/parseReceipt';

const MAX_TEXT_LENGTH = 5000;

export interface Screenshot {
  state: 'idle' | 'reading' | 'read' | 'unread';
  image: LocalImage | null;
  receipt: Receipt | null;
  ocrRaw: PaymentCreate['ocrRaw'];
}

export interface ScreenshotPicker {
  screenshot: Screenshot;
  pickScreenshot(): Promise<void>;
  notice: ImagePickerState['notice'];
}

/** Picks a screenshot and reads it on the phone. A refused file leaves the earlier screenshot in place. */
export function useScreenshot(onRead: (receipt: Receipt) => void): ScreenshotPicker {
  const { textRecognition } = useServices();
  const { pickImage, notice } = useImagePicker();
  const [screenshot, setScreenshot] = useState<Screenshot>({ state: 'idle', image: null, receipt: null, ocrRaw: null });

  async function pickScreenshot(): Promise<void> {
    const image = await pickImage();
    if (!image) {
      return;
    }
    setScreenshot({ state: 'reading', image, receipt: null, ocrRaw: null });
    // When recognition fails, the user types the details.
    const lines = await textRecognition.recognizeText(image.uri).catch(() => []);
    const receipt = parseReceipt(lines, getNow());
    const text = [...lines.map(line => line.text).join('\n')].slice(0, MAX_TEXT_LENGTH).join('');
    setScreenshot({
      state: (receipt.amountPaise ?? receipt.referenceId) ? 'read' : 'unread',
      image,
      receipt,
      ocrRaw: { text, amountPaise: receipt.amountPaise, outcome: receipt.outcome },
    });
    onRead(receipt);
  }

  return { screenshot, pickScreenshot, notice };
}
