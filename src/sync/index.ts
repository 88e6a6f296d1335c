export { type Correction, getBlockedItems, getCorrection } from './correction';
export { useIsOnline, useOnlineAction, useOutbox, usePendingWrites, useUnsyncedItems } from './hooks';
export { useCachedImage, useQueuedImage } from './images';
export { getItemError, type Operation, type OutboxItem, type Write, type WriteOutcome } from './operations';
export type { Outbox } from './Outbox';
export { cursorPaging, MEMBERSHIPS_KEY, type Resource, USER_SCOPE } from './queries';
export { SyncProvider } from './SyncProvider';
export type { Feature } from './feature';
export { type Download, useShareDownload } from './useShareDownload';
