import { useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaymentDetail } from '../../../api';
import { Icon, IconTile, ItemRow, RowGroup, Section, useFormat } from '../../../ui';
import { CATEGORY_ICONS, getDueDateText, getDueTitle } from '../../dues';

/** The dues that a payment settled or will settle, and what remains as an advance. */
export function Settlement({ payment }: { payment: PaymentDetail }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { allocations, amountPaise, payeeUserId, refundedPaise, reversedAt, status } = payment;
  const advancePaise = payeeUserId ? 0 : amountPaise - sumBy(allocations, share => share.amountPaise) - refundedPaise;
  if (status === 'rejected' || reversedAt || (allocations.length === 0 && advancePaise + refundedPaise === 0)) {
    return null;
  }
  return (
    <Section title={t(status === 'verified' ? 'verification.settled' : 'verification.willSettle')}>
      <RowGroup>
        {allocations.map(share => (
          <ItemRow
            key={share.dueId}
            title={getDueTitle(t, share)}
            subtitle={upperFirst(getDueDateText(t, format, share))}
            leading={<IconTile name={CATEGORY_ICONS[share.category]} />}
            amount={format.formatMoney(share.amountPaise)}
            trailing={<Icon name="chevron-right" color="secondaryText" />}
            onPress={() => navigation.navigate('DueDetail', { dueId: share.dueId })}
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
        {refundedPaise > 0 && (
          <ItemRow
            title={t('dues.category.advance_refund')}
            leading={<IconTile name={CATEGORY_ICONS.advance_refund} tone="neutral" />}
            amount={format.formatMoney(refundedPaise)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
