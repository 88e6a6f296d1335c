import type { SignedImage } from '../../api';
import { useCachedImage } from '../../sync';

/** The full image, or its thumbnail when only that is on the phone. */
export function useProofImage(image: SignedImage | null | undefined): ReturnType<typeof useCachedImage> {
  const fullImage = useCachedImage(image, 'full');
  const thumbnail = useCachedImage(fullImage.isUnavailable ? image : null, 'thumbnail');
  return thumbnail.uri && fullImage.isUnavailable ? thumbnail : fullImage;
}
