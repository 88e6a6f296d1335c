import { useState } from 'react';
import { AppError } from '../lib/AppError';
import { useServices } from '../services';
import type { LocalImage } from '../services/checkImage';
import { type ImagePickerState, useImagePicker } from './useImagePicker';
import { useSubmission } from './useSubmission';

export interface ImageDraft extends Pick<ImagePickerState, 'notice'> {
  /** An Outbox write's `image`. */
  image: (LocalImage & { orgId: null }) | null;
  /** Whether the user has picked or removed an image. */
  isDirty: boolean;
  isBusy: boolean;
  pickImage(): Promise<void>;
  removeImage(): void;
}

/** A form's image that belongs to no organization, downscaled to `maxSidePixels`. */
export function useImageDraft(maxSidePixels: number, initialUri: string | null): ImageDraft {
  const { imageResizer } = useServices();
  const picker = useImagePicker();
  const [selection, setSelection] = useState<{ uri: string | null }>();
  const { submit, isBusy, error } = useSubmission(async () => {
    const original = await picker.pickImage();
    if (original) {
      const downscaledUri = await imageResizer.downscaleImage(original.uri, maxSidePixels).catch((cause: unknown) => {
        throw new AppError('image_unsupported', `The image could not be decoded: ${String(cause)}`);
      });
      setSelection({ uri: downscaledUri });
    }
  });
  const uri = selection ? selection.uri : initialUri;
  return {
    image: uri ? { uri, mimeType: 'image/jpeg', orgId: null } : null,
    isDirty: selection !== undefined,
    isBusy,
    pickImage: submit,
    removeImage: () => setSelection({ uri: null }),
    notice: error ? { error } : picker.notice,
  };
}
