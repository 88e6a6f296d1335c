import { useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import unionBy from 'lodash/unionBy';
import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaymentDetail } from '../../../api';
import { Icon, IconTile, ItemRow, RowGroup, Section, useFormat } from '../../../ui';
import {
  CATEGORY_ICONS,
  ContractRow,
  describeTargets,
  getDueDateText,
  getContractName,
  getShortDueTitle,
} from '../../dues';

/** The dues that a payment settled or will settle, what remains as an advance, and their loans and chits. */
export function Settlement({ payment }: { payment: PaymentDetail }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { allocations, amountPaise, payeeUserId, refundedPaise, reversedAt, status } = payment;
  const advancePaise = payeeUserId ? 0 : amountPaise - sumBy(allocations, share => share.amountPaise) - refundedPaise;
  if (status === 'rejected' || reversedAt || (allocations.length === 0 && advancePaise + refundedPaise === 0)) {
    return null;
  }
  const targets = describeTargets(t, payment.allocationTargets, payment.targetContracts);
  const contracts = unionBy(
    allocations.flatMap(share => share.contract ?? []),
    payment.targetContracts,
    'id',
  );
  return (
    <Section title={t(status === 'verified' ? 'verification.settled' : 'verification.willSettle')}>
      <RowGroup>
        {allocations.map(share => (
          <ItemRow
            key={share.dueId}
            title={getShortDueTitle(t, share)}
            subtitle={[
              upperFirst(getDueDateText(t, format, share)),
              share.contract && getContractName(t, share.contract),
            ]
              .filter(Boolean)
              .join(' · ')}
            leading={<IconTile name={CATEGORY_ICONS[share.category]} />}
            amount={format.formatMoney(share.amountPaise)}
            trailing={<Icon name="chevron-right" color="secondaryText" />}
            onPress={() => navigation.navigate('DueDetail', { dueId: share.dueId })}
          />
        ))}
        {advancePaise > 0 && (
          <ItemRow
            title={t('verification.advance')}
            subtitle={targets ? upperFirst(t('balances.onlyFor', { targets })) : t('verification.advanceHint')}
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
        {contracts.map(contract => (
          <ContractRow key={contract.id} contract={contract} />
        ))}
      </RowGroup>
    </Section>
  );
}
