import type { TFunction } from 'i18next';
import { AppError } from '../lib/AppError';
import type { Navigation } from '../lib/routes';
import type { LocalImage } from '../services/checkImage';
import type { Resource } from './queries';

export const OUTBOX_FORMAT_VERSION = 1;

export type AttachedImage = LocalImage & Pick<OutboxImage, 'orgId'>;

export interface OutboxImage {
  /** The name of its copy in the `durable` file area. */
  fileName: string;
  mimeType: string;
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

/** A write that is allowed offline. `name` and the payload's shape are stored on phones, so they must stay readable. */
export interface Operation<Payload = unknown, Result = unknown> {
  name: string;
  /** The cached queries that the write makes stale. */
  resources: Resource[];
  /** Makes exactly one idempotent request. */
  send(payload: Payload, imageKey: string | null): Promise<Result>;
  /** Names the write in the user's language, for the list of unsynced items. */
  describe(payload: Payload, t: TFunction): { title: string; amountPaise?: number };
  /** Opens the form in which the user corrects a refused item. */
  openEditor?(navigation: Navigation, item: OutboxItem<Payload>): void;
}

/** Why the item's last attempt failed, for `ErrorNotice`. */
export function getItemError({ id, lastError }: OutboxItem): AppError | null {
  return lastError && new AppError(lastError.code, `The last attempt of item ${id} failed.`, lastError.details);
}
