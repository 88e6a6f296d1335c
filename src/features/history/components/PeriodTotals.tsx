import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TransactionTotals } from '../../../api';
import type { DateRange } from '../../../lib/periods';
import { useActiveMembership } from '../../../session';
import { SummaryCard, useFormat } from '../../../ui';

interface PeriodTotalsProps {
  totals: TransactionTotals | undefined;
  range: DateRange;
}

/** An admin sees the group's side, and a member their own. */
export function PeriodTotals({ totals, range: { from, to } }: PeriodTotalsProps): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useActiveMembership();
  const { formatMoney, formatDate } = useFormat();
  const formatTotal = (name: keyof TransactionTotals): string => (totals ? formatMoney(totals[name]) : '–');
  return (
    <SummaryCard
      label={t(isAdmin ? 'history.total.groupReceived' : 'history.total.youPaid')}
      amount={formatTotal(isAdmin ? 'receivedPaise' : 'sentPaise')}
      caption={from && to ? `${formatDate(from)} – ${formatDate(to)}` : t('history.sinceStart')}
      figures={
        isAdmin
          ? [
              { label: t('history.total.groupPaid'), value: formatTotal('sentPaise') },
              { label: t('history.type.between_members'), value: formatTotal('betweenMembersPaise') },
            ]
          : [{ label: t('history.total.youReceived'), value: formatTotal('receivedPaise') }]
      }
    />
  );
}
