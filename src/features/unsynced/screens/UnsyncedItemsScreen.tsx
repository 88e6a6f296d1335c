import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline, useOutbox, useUnsyncedItems } from '../../../sync';
import { Header, Notice, PagedList, Screen, toLocalQuery } from '../../../ui';
import { UnsyncedItem } from '../components/UnsyncedItem';

export function UnsyncedItemsScreen(): ReactElement {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const items = useUnsyncedItems();
  const isOnline = useIsOnline();
  return (
    <Screen header={<Header title={t('unsynced.title')} />}>
      <PagedList
        query={toLocalQuery(items, () => outbox.resume())}
        items={items}
        getKey={item => item.id}
        renderItem={item => <UnsyncedItem key={item.id} item={item} />}
        header={
          items.length > 0 &&
          !isOnline && <Notice tone="info" icon="cloud-off-outline" message={t('unsynced.waiting')} />
        }
        empty={{
          icon: 'cloud-check-outline',
          tone: 'success',
          title: t('unsynced.emptyTitle'),
          message: t('unsynced.emptyMessage'),
        }}
      />
    </Screen>
  );
}
