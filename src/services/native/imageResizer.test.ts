import ImageEditor from '@react-native-community/image-editor';
import { Image } from 'react-native';
import { imageResizer } from './imageResizer';

jest.mock('@react-native-community/image-editor', () => ({
  cropImage: jest.fn(async () => ({ uri: 'file:///caches/copy.jpg', path: '/caches/copy.jpg' })),
}));

const getSize = jest.spyOn(Image, 'getSize') as jest.Mock;

test.each([
  ['a portrait screenshot', { width: 1080, height: 2400 }, { width: 720, height: 1600 }],
  ['a landscape photo', { width: 4000, height: 3000 }, { width: 1600, height: 1200 }],
  ['a small image', { width: 300, height: 200 }, { width: 300, height: 200 }],
  ['a thin strip', { width: 1, height: 9000 }, { width: 1, height: 1600 }],
])('fits the whole of %s within the limit', async (_name, size, displaySize) => {
  getSize.mockResolvedValue(size);
  expect(await imageResizer.downscaleImage('file:///a.png', 1600)).toBe('file:///caches/copy.jpg');
  expect(ImageEditor.cropImage).toHaveBeenLastCalledWith(
    'file:///a.png',
    expect.objectContaining({ offset: { x: 0, y: 0 }, size, displaySize, format: 'jpeg' }),
  );
});

test('rejects a file that is not an image', async () => {
  getSize.mockRejectedValue(new Error('Failed to get the size of the image'));
  await expect(imageResizer.downscaleImage('file:///a.pdf', 1600)).rejects.toThrow('Failed to get the size');
});
