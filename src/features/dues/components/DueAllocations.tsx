import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DueAllocation } from '../../../api';
import { IconTile, ItemRow, RowGroup, Section, useFormat } from '../../../ui';

/** The payments that settled a due, each with the part that went to it. */
export function DueAllocations({ allocations }: { allocations: DueAllocation[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay, formatMoney } = useFormat();
  return allocations.length === 0 ? null : (
    <Section title={t('dues.detail.payments')}>
      <RowGroup>
        {allocations.map(({ paymentId, amountPaise, method, paidAt, receiptNumber, createdAt, releasedAt }) => (
          <ItemRow
            key={`${paymentId}:${createdAt}`}
            title={t('dues.receipt', { number: receiptNumber })}
            subtitle={`${formatDay(paidAt)} · ${t(`payments.method.${method}`)}`}
            leading={<IconTile name="receipt-text-outline" tone={releasedAt ? 'neutral' : 'success'} />}
            amount={formatMoney(amountPaise)}
            amountColor={releasedAt ? 'secondaryText' : 'text'}
            status={releasedAt ? { label: t('payments.status.reversed'), tone: 'neutral' } : null}
            onPress={() => navigation.navigate('PaymentDetail', { paymentId })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
