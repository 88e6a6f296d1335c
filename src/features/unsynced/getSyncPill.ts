import type { TFunction } from 'i18next';
import type { OutboxItem } from '../../sync';
import type { PillProps } from '../../ui';

/** The status of a record that is still in the Outbox. */
export function getSyncPill(t: TFunction, item: Pick<OutboxItem, 'isFailed'>): PillProps {
  return item.isFailed
    ? { label: t('common.syncFailed'), tone: 'danger' }
    : { label: t('common.pendingSync'), tone: 'info' };
}
