import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutbox, useUnsyncedItems } from '../../../sync';
import { Header, PagedList, Screen } from '../../../ui';
import { UnsyncedItem } from '../components/UnsyncedItem';

export function UnsyncedItemsScreen(): ReactElement {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const items = useUnsyncedItems();
  return (
    <Screen header={<Header title={t('unsynced.title')} />}>
      <PagedList
        query={{ data: items, error: null, dataUpdatedAt: 0, isFetching: false, refetch: async () => outbox.resume() }}
        items={items}
        getKey={item => item.id}
        renderItem={item => <UnsyncedItem key={item.id} item={item} />}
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
