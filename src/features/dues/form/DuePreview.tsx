import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Format, Notice, useFormat } from '../../../ui';
import { useDirectory } from '../../organizations';
import { type Share, sumShares } from './shares';
import { type DueFormControl, useDuePreview } from './useDuePreview';

/** Shows each debtor's share, and the amount that advances will settle. */
export function DuePreview({ control }: { control: DueFormControl }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const directory = useDirectory();
  const { shares, settlements } = useDuePreview(control);
  const [settlement] = settlements;
  const amount = format.formatMoney(sumShares(settlements));
  return (
    <>
      {shares.length > 1 && (
        <Notice tone="neutral" icon="account-multiple-outline" message={getSharesText(t, format, shares)} />
      )}
      {settlement && (
        <Notice
          tone="primary"
          icon="wallet-plus-outline"
          message={
            settlements.length === 1
              ? t('dues.form.advanceOfMember', { amount, name: directory.get(settlement.userId)?.name })
              : t('dues.form.advanceOfMembers', { amount, memberCount: settlements.length })
          }
        />
      )}
    </>
  );
}

function getSharesText(t: TFunction, { formatMoney }: Format, shares: Share[]): string {
  const smallestPaise = shares.at(-1)?.amountPaise ?? 0;
  const largerCount = shares.filter(share => share.amountPaise > smallestPaise).length;
  const values = {
    memberCount: shares.length,
    amount: formatMoney(smallestPaise),
    total: formatMoney(sumShares(shares)),
  };
  const summary = t('dues.form.shares', values);
  return largerCount > 0 ? `${summary} ${t('dues.form.oddPaise', { count: largerCount })}` : summary;
}
