import type { OutboxItem, Write } from '../../sync';

/** The fields by which a write replaces the refused one of `items`, oldest first, and all that are queued behind it. */
export function getCorrection(items: OutboxItem[]): Pick<Write<unknown>, 'replacedItemId' | 'obsoleteItemIds'> {
  const refusedIndex = items.findIndex(item => item.isFailed);
  const [replacedItemId, ...obsoleteItemIds] = refusedIndex < 0 ? [] : items.slice(refusedIndex).map(({ id }) => id);
  return { replacedItemId, obsoleteItemIds };
}
