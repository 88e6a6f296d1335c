import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OutboxItem } from '../../../sync';
import { IconTile, ItemRow, RowGroup, useFormat } from '../../../ui';
import { getSyncPill } from '../../unsynced';
import type { DueBatchPayload } from '../api';
import { getDueTitle } from '../describeDue';

/** One row for each unsent batch, because only the server assigns the ids of its dues. */
export function PendingBatches({ items }: { items: OutboxItem<DueBatchPayload>[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  return items.length === 0 ? null : (
    <RowGroup>
      {items.map(item => {
        const { body } = item.payload;
        const members = body.debtorUserIds
          ? t('dues.memberCount', { count: body.debtorUserIds.length })
          : t('dues.form.scope.all');
        return (
          <ItemRow
            key={item.id}
            title={getDueTitle(t, body)}
            subtitle={`${members} · ${t(`dues.form.split.${body.split ?? 'each'}`)}`}
            leading={<IconTile name="account-multiple-outline" tone="info" />}
            amount={formatMoney(body.amountPaise)}
            status={getSyncPill(t, item)}
            onPress={() => navigation.navigate('UnsyncedItems')}
          />
        );
      })}
    </RowGroup>
  );
}
