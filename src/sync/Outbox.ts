import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand';
import { ApiError } from '../api';
import { AppError, getErrorCode } from '../lib/AppError';
import { getNow } from '../lib/serverClock';
import type { FormFile } from '../services';
import { getRetryDelay } from './backoff';
import { type Operation, OUTBOX_FORMAT_VERSION, type OutboxItem, type Write, type WriteOutcome } from './operations';
import {
  deleteImage,
  deleteItem,
  loadImage,
  loadItems,
  type OutboxStorage,
  saveImage,
  saveItem,
} from './outboxStorage';
import { findSendableItem } from './sendOrder';

const FIRST_ATTEMPT_TIMEOUT_MS = 3000;

export interface OutboxOptions {
  userId: string;
  storage: OutboxStorage;
  operations: Operation[];
  /** Whether the phone is connected and `userId` is signed in. Checked immediately before each request. */
  canSend(): boolean;
  uploadImage(file: FormFile, orgId: string | null): Promise<string>;
  /** Resolves when the cached queries include the write. */
  onSynced(item: OutboxItem, operation: Operation, result: unknown): Promise<void>;
  onError(error: unknown): void;
}

type Attempt = { result: unknown } | { refusal: AppError } | null;

/** One user's unsent writes. An item is stored before it is reported as saved, and deleted after the server has it. */
export class Outbox {
  /** `syncedItems` are on the server but not yet in the cached lists, which keep showing them meanwhile. */
  readonly store = createStore(() => ({ items: [] as OutboxItem[], syncedItems: [] as OutboxItem[] }));

  private readonly attemptListeners = new Map<string, (attempt: Attempt) => void>();
  private readonly retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  private lastSequence = 0;
  private isSending = false;
  private isStopped = false;

  constructor(private readonly options: OutboxOptions) {}

  async load(): Promise<void> {
    const items = await loadItems(this.options.storage, this.options.userId);
    this.lastSequence = items.at(-1)?.sequence ?? 0;
    this.store.setState({ items });
  }

  stop(): void {
    this.isStopped = true;
    this.clearRetryTimers();
  }

  /** Sends now, without waiting for any backoff. */
  resume(): void {
    this.clearRetryTimers();
    void this.sendItems();
  }

  /** Resolves once the write is stored on the phone. */
  async enqueue<Payload>(operation: Operation<Payload>, write: Write<Payload>): Promise<void> {
    await this.addItem(operation, write);
    void this.sendItems();
  }

  /**
   * For a form: stores the write, then waits briefly for the first attempt. If the server refuses it in that time,
   * this rejects and drops the item, because the form still holds its values.
   */
  async submit<Payload, Result>(
    operation: Operation<Payload, Result>,
    write: Write<Payload>,
  ): Promise<WriteOutcome<Result>> {
    const item = await this.addItem(operation, write);
    const attempt = this.canSend() ? await this.waitForAttempt(item.id) : null;
    if (attempt && 'refusal' in attempt) {
      if (!write.replacedItemId) {
        await this.discard(item.id);
      }
      throw attempt.refusal;
    }
    return attempt ? { isSynced: true, result: attempt.result as Result } : { isSynced: false };
  }

  async retry(itemId: string): Promise<void> {
    const item = this.findItem(itemId);
    if (item?.isFailed) {
      await this.updateItem({ ...item, isFailed: false });
    }
    this.resume();
  }

  /** Only a failed item can be discarded: any other may be on the server already. */
  async discard(itemId: string): Promise<void> {
    const item = this.findItem(itemId);
    if (item?.isFailed) {
      await deleteItem(this.options.storage, item);
      this.store.setState(({ items }) => ({ items: items.filter(({ id }) => id !== itemId) }));
      await deleteImage(this.options.storage, item).catch(this.options.onError);
      void this.sendItems();
    }
  }

  findOperation(item: OutboxItem): Operation | undefined {
    return this.options.operations.find(({ name }) => name === item.op);
  }

  private async addItem<Payload>(operation: Operation<Payload>, write: Write<Payload>): Promise<OutboxItem> {
    const replacedItem = this.store.getState().items.find(item => item.id === write.replacedItemId && item.isFailed);
    try {
      // Taking over the replaced item's key swaps the two in one storage write.
      const item = await this.updateItem({
        formatVersion: OUTBOX_FORMAT_VERSION,
        id: replacedItem?.id ?? createUuid(),
        sequence: replacedItem?.sequence ?? ++this.lastSequence,
        op: operation.name,
        userId: this.options.userId,
        orgId: write.orgId,
        recordId: write.recordId,
        payload: write.payload,
        image: write.image ? await saveImage(this.options.storage, write.image) : null,
        attempts: 0,
        lastError: null,
        isFailed: false,
        createdAt: getNow().toISOString(),
      });
      if (replacedItem) {
        await this.cleanUpCorrection(replacedItem, write.obsoleteItemIds ?? []).catch(this.options.onError);
      }
      return item;
    } catch (error) {
      throw new AppError('storage_failed', `Operation ${operation.name} was not stored: ${String(error)}`);
    }
  }

  private async cleanUpCorrection(replacedItem: OutboxItem, obsoleteItemIds: string[]): Promise<void> {
    const [obsoleteItems, items] = partition(this.store.getState().items, ({ id }) => obsoleteItemIds.includes(id));
    this.store.setState({ items });
    await Promise.all(obsoleteItems.map(item => deleteItem(this.options.storage, item)));
    await Promise.all([replacedItem, ...obsoleteItems].map(item => deleteImage(this.options.storage, item)));
  }

  private waitForAttempt(itemId: string): Promise<Attempt> {
    return new Promise(resolve => {
      const finish = (attempt: Attempt): void => {
        clearTimeout(timer);
        this.attemptListeners.delete(itemId);
        resolve(attempt);
      };
      const timer = setTimeout(() => finish(null), FIRST_ATTEMPT_TIMEOUT_MS);
      this.attemptListeners.set(itemId, finish);
      void this.sendItems();
    });
  }

  private async sendItems(): Promise<void> {
    if (this.isSending) {
      return;
    }
    this.isSending = true;
    for (let item = this.findNextItem(); item; item = this.findNextItem()) {
      const attempt = await this.attemptItem(item);
      this.attemptListeners.get(item.id)?.(attempt);
    }
    this.isSending = false;
  }

  private findNextItem(): OutboxItem | undefined {
    const isAwaitingRetry = ({ id }: OutboxItem): boolean => this.retryTimers.has(id);
    const { items } = this.store.getState();
    return this.canSend() ? findSendableItem(items, this.options.operations, isAwaitingRetry) : undefined;
  }

  private async attemptItem(item: OutboxItem): Promise<Attempt> {
    try {
      const operation = this.findOperation(item);
      if (!operation) {
        throw new AppError('unknown', `Operation ${item.op} is not registered.`);
      }
      const imageKey = await this.uploadItemImage(item);
      this.checkCanSend();
      const result = await operation.send(item.payload, imageKey);
      await this.completeItem(item, operation, result);
      return { result };
    } catch (error) {
      return this.recordFailure(this.findItem(item.id) ?? item, error);
    }
  }

  private async uploadItemImage(item: OutboxItem): Promise<string | null> {
    const { image } = item;
    if (!image || image.uploadedKey) {
      return image?.uploadedKey ?? null;
    }
    const file = await loadImage(this.options.storage, image);
    this.checkCanSend();
    const uploadedKey = await this.options.uploadImage(file, image.orgId);
    this.checkCanSend();
    await this.updateItem({ ...item, image: { ...image, uploadedKey } });
    return uploadedKey;
  }

  private async completeItem(item: OutboxItem, operation: Operation, result: unknown): Promise<void> {
    await deleteItem(this.options.storage, item);
    this.store.setState(({ items, syncedItems }) => ({
      items: items.filter(({ id }) => id !== item.id),
      syncedItems: [...syncedItems, item],
    }));
    this.options
      .onSynced(item, operation, result)
      .then(() => {
        this.store.setState(({ syncedItems }) => ({ syncedItems: syncedItems.filter(({ id }) => id !== item.id) }));
        return deleteImage(this.options.storage, item);
      })
      .catch(this.options.onError);
  }

  private async recordFailure(item: OutboxItem, error: unknown): Promise<Attempt> {
    if (this.isStopped) {
      return null;
    }
    const hasExpiredImage = getErrorCode(error) === 'image_key_unknown' && item.image !== null;
    const refusal = !hasExpiredImage && isRefusal(error) ? error : null;
    const failedItem: OutboxItem = {
      ...item,
      image: hasExpiredImage && item.image ? { ...item.image, uploadedKey: null } : item.image,
      attempts: item.attempts + 1,
      lastError: error instanceof AppError ? { code: error.code, details: error.details } : null,
      isFailed: refusal !== null,
    };
    const isStored = await this.updateItem(failedItem).then(
      () => true,
      () => false,
    );
    if (refusal && isStored) {
      return { refusal };
    }
    this.scheduleRetry(failedItem);
    return null;
  }

  private scheduleRetry(item: OutboxItem): void {
    const retryAfterMs = Number(item.lastError?.details.retryAfterSeconds ?? 0) * 1000;
    const timer = setTimeout(
      () => {
        this.retryTimers.delete(item.id);
        void this.sendItems();
      },
      Math.max(retryAfterMs, getRetryDelay(item.attempts)),
    );
    this.retryTimers.set(item.id, timer);
  }

  private clearRetryTimers(): void {
    this.retryTimers.forEach(timer => clearTimeout(timer));
    this.retryTimers.clear();
  }

  private async updateItem(item: OutboxItem): Promise<OutboxItem> {
    await saveItem(this.options.storage, item);
    this.store.setState(({ items }) => ({
      items: sortBy([...items.filter(({ id }) => id !== item.id), item], ({ sequence }) => sequence),
    }));
    return item;
  }

  private findItem(itemId: string): OutboxItem | undefined {
    return this.store.getState().items.find(({ id }) => id === itemId);
  }

  private canSend(): boolean {
    return !this.isStopped && this.options.canSend();
  }

  private checkCanSend(): void {
    if (!this.canSend()) {
      throw new ApiError(null, 'network', `The phone is offline, or user ${this.options.userId} has signed out.`);
    }
  }
}

/** A 401 is not a refusal: the item waits for its user to sign in again. */
function isRefusal(error: unknown): error is AppError {
  return error instanceof ApiError ? !error.isTransient && error.status !== 401 : error instanceof AppError;
}
