import { useQuery } from '@tanstack/react-query';
import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CashEntryCreate } from '../../../api';
import { parseAmount } from '../../../lib/typedAmount';
import { useActiveMembership } from '../../../session';
import { usePendingWrites } from '../../../sync';
import { Notice, Text, useFormat } from '../../../ui';
import { createEntryOperation, getOpeningSavingsQuery, getTotalsQuery } from '../api';
import { getChangePaise } from '../getChangePaise';
import type { EntryFormControl } from './entryForm';

interface NoticeProps {
  entryId: string;
  control: EntryFormControl;
}

/** The other entries that the cached totals do not include yet. */
function useQueuedEntries(entryId: string): CashEntryCreate[] {
  return usePendingWrites(createEntryOperation, useActiveMembership().orgId)
    .filter(item => !item.isFailed && item.recordId !== entryId)
    .map(item => item.payload.body);
}

/** The balance of the account that pays, or a warning when the amount exceeds it. */
export function BalanceNotice({ entryId, control }: NoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const [account, amountText] = useWatch({ control, name: ['account', 'amount'] });
  const totals = useQuery(getTotalsQuery(useActiveMembership().orgId)).data;
  const queuedPaise = sumBy(useQueuedEntries(entryId), entry => getChangePaise(entry, account));
  if (!totals) {
    return null;
  }
  const balancePaise = totals[`${account}Paise`] + queuedPaise;
  const { paise } = parseAmount(amountText);
  return paise && paise > balancePaise ? (
    <Notice
      tone="warning"
      message={t(`cashbook.form.belowZero.${account}`, { amount: formatMoney(balancePaise - paise) })}
    />
  ) : (
    <Text variant="secondary" color="secondaryText">
      {t(`cashbook.form.available.${account}`, { amount: formatMoney(balancePaise) })}
    </Text>
  );
}

/** Warns that the account or the member already has an opening amount. */
export function OpeningNotice({
  entryId,
  control,
  isSavings,
}: NoticeProps & { isSavings: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { orgId } = useActiveMembership();
  const { formatMoney } = useFormat();
  const [account, userId] = useWatch({ control, name: ['account', 'memberUserId'] });
  const totals = useQuery(getTotalsQuery(orgId)).data;
  const savings = useQuery({ ...getOpeningSavingsQuery(orgId, userId), enabled: userId !== '' }).data;
  const queuedEntries = useQueuedEntries(entryId).filter(entry =>
    isSavings ? entry.memberUserId === userId : entry.kind === 'opening_balance' && entry.account === account,
  );
  const storedPaise = isSavings
    ? sumBy(savings?.items, entry => (entry.reversedAt ? 0 : entry.amountPaise))
    : totals?.[account === 'cash' ? 'openingCashPaise' : 'openingBankPaise'];
  const openingPaise = (storedPaise ?? 0) + sumBy(queuedEntries, 'amountPaise');
  return openingPaise > 0 ? (
    <Notice tone="warning" message={t('cashbook.form.openingExists', { amount: formatMoney(openingPaise) })} />
  ) : null;
}
