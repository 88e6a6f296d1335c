import ImageEditor from '@react-native-community/image-editor';
import { Image } from 'react-native';
import type { ImageResizer } from '..';

const JPEG_QUALITY = 0.85;

export const imageResizer: ImageResizer = {
  async downscaleImage(uri, maxSidePixels) {
    // The size is that of the upright image, after any EXIF rotation.
    const { width, height } = await Image.getSize(uri);
    const scale = Math.min(1, maxSidePixels / Math.max(width, height));
    const scaleSide = (pixels: number) => Math.max(1, Math.round(pixels * scale));
    const copy = await ImageEditor.cropImage(uri, {
      offset: { x: 0, y: 0 },
      size: { width, height },
      displaySize: { width: scaleSide(width), height: scaleSide(height) },
      format: 'jpeg',
      quality: JPEG_QUALITY,
    });
    return copy.uri;
  },
};
