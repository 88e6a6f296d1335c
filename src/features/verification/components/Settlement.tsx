import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaymentDetail } from '../../../api';
import { IconTile, ItemRow, RowGroup, Section, useFormat } from '../../../ui';
import { CATEGORY_ICONS, getDueDateText, getDueTitle } from '../../dues';

/** The dues that a payment settled or will settle, and what remains as an advance. */
export function Settlement({ payment }: { payment: PaymentDetail }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { allocations, amountPaise, payeeUserId, reversedAt, status } = payment;
  const advancePaise = payeeUserId ? 0 : amountPaise - sumBy(allocations, share => share.amountPaise);
  if (status === 'rejected' || reversedAt || (allocations.length === 0 && advancePaise === 0)) {
    return null;
  }
  return (
    <Section title={t(status === 'verified' ? 'verification.settled' : 'verification.willSettle')}>
      <RowGroup>
        {allocations.map((share, index) => (
          <ItemRow
            key={index}
            title={getDueTitle(t, share)}
            subtitle={getDueDateText(t, format, share)}
            leading={<IconTile name={CATEGORY_ICONS[share.category]} />}
            amount={format.formatMoney(share.amountPaise)}
          />
        ))}
        {advancePaise > 0 && (
          <ItemRow
            title={t('verification.advance')}
            subtitle={t('verification.advanceHint')}
            leading={<IconTile name="wallet-plus-outline" tone="info" />}
            amount={format.formatMoney(advancePaise)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
