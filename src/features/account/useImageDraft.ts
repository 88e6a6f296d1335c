import { useState } from 'react';
import { AppError } from '../../lib/AppError';
import { useServices } from '../../services';
import type { LocalImage } from '../../services/checkImage';
import { type OutboxItem, useQueuedImage } from '../../sync';
import { type ImagePickerState, useImagePicker, useSubmission } from '../../ui';

export interface ImageDraft extends Pick<ImagePickerState, 'notice'> {
  /** An Outbox write's `image`. */
  image: (LocalImage & { orgId: null }) | null;
  /** Whether the user has picked or removed an image. */
  isDirty: boolean;
  isBusy: boolean;
  pickImage(): Promise<void>;
  removeImage(): void;
}

/** A form's image that belongs to no organization, downscaled to `maxSidePixels`. It starts as that of `refusedItem`. */
export function useImageDraft(maxSidePixels: number, refusedItem: OutboxItem | undefined): ImageDraft {
  const { imageResizer } = useServices();
  const picker = useImagePicker();
  const refusedImage = useQueuedImage(refusedItem);
  const [selection, setSelection] = useState<{ uri: string | null }>();
  const { submit, isBusy, error } = useSubmission(async () => {
    const original = await picker.pickImage();
    if (original) {
      const uri = await imageResizer.downscaleImage(original.uri, maxSidePixels).catch((cause: unknown) => {
        throw new AppError('image_unsupported', `The image could not be decoded: ${String(cause)}`);
      });
      setSelection({ uri });
    }
  });
  const { uri } = selection ?? refusedImage;
  return {
    image: uri ? { uri, mimeType: 'image/jpeg', orgId: null } : null,
    isDirty: selection !== undefined,
    isBusy,
    pickImage: submit,
    removeImage: () => setSelection({ uri: null }),
    notice: error ? { error } : picker.notice,
  };
}
