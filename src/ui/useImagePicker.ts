import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppError, getErrorCode } from '../lib/AppError';
import { useServices } from '../services';
import { checkImage, type LocalImage } from '../services/checkImage';
import type { Action } from './Notice';

export interface ImagePickerState {
  /** Resolves with null when the user cancels, and when the image is refused. */
  pickImage(): Promise<LocalImage | null>;
  /** The same check for an image that came from elsewhere. */
  acceptImage(uri: string): Promise<LocalImage | null>;
  /** Props for `ErrorNotice`. */
  notice: { error: unknown; action?: Action };
}

export function useImagePicker(): ImagePickerState {
  const { t } = useTranslation();
  const { files, haptics, imagePicker, links } = useServices();
  const [error, setError] = useState<unknown>(null);

  async function loadImage(getUri: () => Promise<string | null>): Promise<LocalImage | null> {
    setError(null);
    try {
      const uri = await getUri();
      return uri ? await checkImage(files, uri) : null;
    } catch (caughtError) {
      haptics.trigger('error');
      setError(caughtError);
      return null;
    }
  }

  async function pickUri(): Promise<string | null> {
    const result = await imagePicker.pickImage();
    if (result.status === 'denied') {
      throw new AppError('photo_access_denied', 'The user denied access to the photo library.');
    }
    return result.status === 'picked' ? result.uri : null;
  }

  const isDenied = getErrorCode(error) === 'photo_access_denied';
  return {
    pickImage: () => loadImage(pickUri),
    acceptImage: uri => loadImage(async () => uri),
    notice: { error, action: isDenied ? { label: t('common.openSettings'), onPress: links.openSettings } : undefined },
  };
}
