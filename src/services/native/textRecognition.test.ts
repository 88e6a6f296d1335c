import MlKit from '@react-native-ml-kit/text-recognition';
import { textRecognition } from './textRecognition';

const recognize = jest.spyOn(MlKit, 'recognize');
const FRAME = { left: 40, top: 300, width: 400, height: 96 };

function createBlock(lines: { text: string; frame?: typeof FRAME }[]) {
  const details = { elements: [], recognizedLanguages: [] };
  return { text: '', recognizedLanguages: [], lines: lines.map(line => ({ ...line, ...details })) };
}

test('returns the lines of every block that have a frame', async () => {
  const blocks = [
    createBlock([{ text: '₹1,500', frame: FRAME }, { text: 'no frame' }]),
    createBlock([{ text: 'Completed', frame: FRAME }]),
  ];
  recognize.mockResolvedValue({ text: '', blocks });
  expect(await textRecognition.recognizeText('file:///a.png')).toEqual([
    { text: '₹1,500', frame: FRAME },
    { text: 'Completed', frame: FRAME },
  ]);
  expect(recognize).toHaveBeenCalledWith('file:///a.png', 'Devanagari');
});

test('rejects when recognition fails', async () => {
  recognize.mockRejectedValue(new Error('Text recognition failed'));
  await expect(textRecognition.recognizeText('file:///a.png')).rejects.toThrow('Text recognition failed');
});
