import MlKit, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';
import type { TextRecognition } from '..';

export const textRecognition: TextRecognition = {
  async recognizeText(uri) {
    // The Devanagari model also reads Latin text.
    const { blocks } = await MlKit.recognize(uri, TextRecognitionScript.DEVANAGARI);
    return blocks.flatMap(({ lines }) => lines).flatMap(({ text, frame }) => (frame ? [{ text, frame }] : []));
  },
};
