import dropWhile from 'lodash/dropWhile';
import type { OutboxItem, Write } from './operations';

export type Correction = Pick<Write<unknown>, 'replacedItemId' | 'obsoleteItemIds'>;

/** The first refused item of one record's `items`, oldest first, and all that are queued behind it. */
export function getBlockedItems<Item extends OutboxItem>(items: Item[]): Item[] {
  return dropWhile(items, item => !item.isFailed);
}

/** The fields by which a write replaces the blocked items of `items`. */
export function getCorrection(items: OutboxItem[]): Correction {
  const [replacedItemId, ...obsoleteItemIds] = getBlockedItems(items).map(({ id }) => id);
  return { replacedItemId, obsoleteItemIds };
}
