import { launchImageLibrary } from 'react-native-image-picker';
import type { ImagePicker } from '..';
import { imageResizer } from './imageResizer';

// A 1440×3200 screenshot keeps every pixel for text recognition.
const MAX_SIDE_PIXELS = 3200;

export const imagePicker: ImagePicker = {
  async pickImage() {
    const { didCancel, errorCode, errorMessage, assets } = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: MAX_SIDE_PIXELS,
      maxHeight: MAX_SIDE_PIXELS,
      // Below 1, both platforms re-encode HEIC and WebP as JPEG.
      quality: 0.9,
      assetRepresentationMode: 'compatible',
    });
    if (didCancel) {
      return { status: 'cancelled' };
    }
    if (errorCode === 'permission') {
      return { status: 'denied' };
    }
    const asset = assets?.[0];
    if (!asset?.uri) {
      throw new Error(`The picker returned no image (errorCode: ${errorCode}, errorMessage: ${errorMessage}).`);
    }
    // iOS leaves a GIF as it is.
    const uri = asset.type === 'image/gif' ? await imageResizer.downscaleImage(asset.uri, MAX_SIDE_PIXELS) : asset.uri;
    return { status: 'picked', uri };
  },
};
