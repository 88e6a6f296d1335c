import sortBy from 'lodash/sortBy';
import { AppError } from '../lib/AppError';
import type { FormFile, Services } from '../services';
import { loadRecords } from '../services/loadRecords';
import { storeImage } from '../services/storeImage';
import type { AttachedImage, OutboxImage, OutboxItem } from './operations';

export type OutboxStorage = Pick<Services, 'files' | 'keyValueStorage'>;

function getKeyPrefix(userId: string): string {
  return `outbox:${userId}:`;
}

export async function loadItems({ keyValueStorage }: OutboxStorage, userId: string): Promise<OutboxItem[]> {
  return sortBy(await loadRecords<OutboxItem>(keyValueStorage, getKeyPrefix(userId)), item => item.sequence);
}

export function saveItem({ keyValueStorage }: OutboxStorage, item: OutboxItem): Promise<void> {
  return keyValueStorage.setItem(getKeyPrefix(item.userId) + item.id, JSON.stringify(item));
}

export function deleteItem({ keyValueStorage }: OutboxStorage, item: OutboxItem): Promise<void> {
  return keyValueStorage.removeItem(getKeyPrefix(item.userId) + item.id);
}

export async function saveImage({ files }: OutboxStorage, image: AttachedImage): Promise<OutboxImage> {
  return { ...(await storeImage(files, image)), orgId: image.orgId, uploadedKey: null };
}

/** Checks that the file exists, because uploading a missing one looks like a network error. */
export async function loadImage({ files }: OutboxStorage, { fileName, mimeType }: OutboxImage): Promise<FormFile> {
  const uri = await files.findFile('durable', fileName);
  if (!uri) {
    throw new AppError('image_missing', `File ${fileName} is missing.`);
  }
  return files.toFormFile(uri, mimeType);
}

export async function deleteImage({ files }: OutboxStorage, item: OutboxItem): Promise<void> {
  if (item.image) {
    await files.removeFile('durable', item.image.fileName);
  }
}
