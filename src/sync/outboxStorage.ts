import sortBy from 'lodash/sortBy';
import type { Services } from '../services';
import type { OutboxItem } from './operations';

export type OutboxStorage = Pick<Services, 'files' | 'keyValueStorage'>;

function getKeyPrefix(userId: string): string {
  return `outbox:${userId}:`;
}

export async function loadItems({ keyValueStorage }: OutboxStorage, userId: string): Promise<OutboxItem[]> {
  const keys = (await keyValueStorage.getAllKeys()).filter(key => key.startsWith(getKeyPrefix(userId)));
  const values = Object.values(await keyValueStorage.getMany(keys));
  const items = values.flatMap(value => (value ? [JSON.parse(value) as OutboxItem] : []));
  return sortBy(items, item => item.sequence);
}

export function saveItem({ keyValueStorage }: OutboxStorage, item: OutboxItem): Promise<void> {
  return keyValueStorage.setItem(getKeyPrefix(item.userId) + item.id, JSON.stringify(item));
}

export function deleteItem({ keyValueStorage }: OutboxStorage, item: OutboxItem): Promise<void> {
  return keyValueStorage.removeItem(getKeyPrefix(item.userId) + item.id);
}

export async function deleteImage({ files }: OutboxStorage, item: OutboxItem): Promise<void> {
  if (item.image) {
    await files.removeFile('durable', item.image.fileName);
  }
}
