import { useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { AppError } from '../../lib/AppError';
import { type KeyValueStorage, useServices } from '../../services';
import { useActiveMembership } from '../../session';
import type { Batch } from './batch';
import { EMPTY_SHEET, type Sheet } from './sheet';

const FORMAT_VERSION = 1;

/** `queuing` is stored before the first write is queued, so that a restart finishes the same batch. */
export interface SavedCollection {
  stage: 'queuing' | 'queued';
  batch: Batch;
  /** How many payments the batch's verification left unverified. Absent until then. */
  skippedCount?: number;
}

export type Collection = { stage: 'filling'; sheet: Sheet } | SavedCollection;

export const NEW_COLLECTION: Collection = { stage: 'filling', sheet: EMPTY_SHEET };

export interface CollectionStore {
  state: StoreApi<Collection>;
  /** Shows the change at once, and rejects if it could not be stored. */
  editSheet(edit: (sheet: Sheet) => Sheet): Promise<void>;
  /** Takes effect only once it is stored. */
  replaceCollection(collection: Collection): Promise<void>;
}

/** The user's collection in the active organization, null while it loads. It outlives a restart and a logout. */
export function useCollectionStore(): CollectionStore | Error | null {
  const { keyValueStorage } = useServices();
  const { userId, orgId } = useActiveMembership();
  const [store, setStore] = useState<CollectionStore | Error | null>(null);
  useEffect(() => {
    const key = `collection:${userId}:${orgId}`;
    openCollectionStore(keyValueStorage, key).then(setStore, error =>
      setStore(new Error(`Key ${key} was not read: ${String(error)}`)),
    );
  }, [keyValueStorage, userId, orgId]);
  return store;
}

async function openCollectionStore(storage: KeyValueStorage, key: string): Promise<CollectionStore> {
  const storedJson = await storage.getItem(key);
  const state = createStore(() => (storedJson ? (JSON.parse(storedJson) as Collection) : NEW_COLLECTION));

  function storeCollection(collection: Collection): Promise<void> {
    return storage.setItem(key, JSON.stringify({ ...collection, formatVersion: FORMAT_VERSION })).catch(error => {
      throw new AppError('storage_failed', `Key ${key} was not stored: ${String(error)}`);
    });
  }

  let isReplacing = false;
  return {
    state,
    async editSheet(edit) {
      const collection = state.getState();
      if (collection.stage === 'filling' && !isReplacing) {
        state.setState({ stage: 'filling', sheet: edit(collection.sheet) }, true);
        await storeCollection(state.getState());
      }
    },
    async replaceCollection(collection) {
      isReplacing = true;
      await storeCollection(collection).finally(() => (isReplacing = false));
      state.setState(collection, true);
    },
  };
}

export function selectSheet(collection: Collection): Sheet {
  return collection.stage === 'filling' ? collection.sheet : EMPTY_SHEET;
}
