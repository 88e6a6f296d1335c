import type { QueryClient } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { AppError } from '../lib/AppError';
import type { Navigation } from '../lib/routes';
import type { LocalImage } from '../services/checkImage';
import type { StoredImage } from '../services/storeImage';
import type { Resource } from './queries';

export const OUTBOX_FORMAT_VERSION = 1;

export type AttachedImage = LocalImage & Pick<OutboxImage, 'orgId'>;

export interface OutboxImage extends StoredImage {
  /** The organization that it is uploaded for, or null for a profile photo or a support screenshot. */
  orgId: string | null;
  /** Stored before the write is sent, so that every attempt sends the same body. */
  uploadedKey: string | null;
}

export interface OutboxItem<Payload = unknown> {
  formatVersion: typeof OUTBOX_FORMAT_VERSION;
  id: string;
  sequence: number;
  op: string;
  userId: string;
  orgId: string | null;
  /** Items with the same `recordId` are sent in order. */
  recordId: string;
  payload: Payload;
  image: OutboxImage | null;
  attempts: number;
  lastError: { code: string; details: Record<string, unknown> } | null;
  /** The server refused it. It stays until the user edits, retries or discards it. */
  isFailed: boolean;
  createdAt: string;
}

export interface Write<Payload> {
  orgId: string | null;
  recordId: string;
  payload: Payload;
  image?: AttachedImage;
  /** The id of a failed item that this write corrects. */
  replacedItemId?: string;
  /** Items that the failed item holds back, and that would overwrite this correction. They are deleted with it. */
  obsoleteItemIds?: string[];
}

export type WriteOutcome<Result> = { isSynced: true; result: Result } | { isSynced: false };

/** A write that is allowed offline. `name` and the payload's shape are stored on phones, so they must stay readable. */
export interface Operation<Payload = unknown, Result = unknown> {
  name: string;
  /** The cached queries that the write makes stale. */
  resources: Resource[];
  /** Which later items of its record a refused item holds back: all, by default, or those of this operation. */
  refusalScope?: 'record' | 'operation';
  /** Makes exactly one idempotent request. */
  send(payload: Payload, imageKey: string | null): Promise<Result>;
  /** Caches what only the write's response reports. */
  cacheResult?(queryClient: QueryClient, payload: Payload, result: Result): void;
  /** Names the write in the user's language, for the list of unsynced items. */
  describe(payload: Payload, t: TFunction): { title: string; amountPaise?: number };
  /** Opens the form in which the user corrects a refused item. */
  openEditor?(navigation: Navigation, item: OutboxItem<Payload>): void;
}

/** Why the item's last attempt failed, for `ErrorNotice`. */
export function getItemError({ id, lastError }: OutboxItem): AppError | null {
  return lastError && new AppError(lastError.code, `The last attempt of item ${id} failed.`, lastError.details);
}
