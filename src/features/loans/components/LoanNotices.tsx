import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LoanDetail } from '../../../api';
import { useActiveMembership } from '../../../session';
import { Notice, useFormat } from '../../../ui';

export function LoanNotices({ loan }: { loan: LoanDetail }): ReactElement {
  return loan.state === 'active' ? <InstallmentNotice loan={loan} /> : <StateNotice loan={loan} state={loan.state} />;
}

function InstallmentNotice({ loan }: { loan: LoanDetail }): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney, formatShortDate } = useFormat();
  const { overduePaise, openPaise, oldestOpenDate } = loan;
  if (openPaise > 0 && oldestOpenDate) {
    const values = { amount: formatMoney(overduePaise || openPaise), date: formatShortDate(oldestOpenDate) };
    return overduePaise > 0 ? (
      <Notice tone="danger" message={t('loans.notice.overdue', values)} />
    ) : (
      <Notice tone="warning" icon="calendar-clock-outline" message={t('loans.notice.due', values)} />
    );
  }
  const nextRow = loan.schedule.find(row => row.state === 'upcoming');
  return nextRow ? (
    <Notice
      tone="success"
      message={t('loans.notice.next', {
        amount: formatMoney(nextRow.principalPaise + nextRow.interestPaise),
        date: formatShortDate(nextRow.dueDate),
      })}
    />
  ) : null;
}

interface StateNoticeProps {
  loan: LoanDetail;
  state: Exclude<LoanDetail['state'], 'active'>;
}

function StateNotice({ loan, state }: StateNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { userId } = useActiveMembership();
  const { disbursement, reason } = loan;
  switch (state) {
    case 'requested':
      return loan.actions.includes('approve') ? null : (
        <Notice tone="info" message={t(loan.needsOtherAdmin ? 'loans.notice.otherAdmin' : 'loans.notice.requested')} />
      );
    case 'offered':
      return (
        <Notice
          tone="info"
          message={t(`loans.notice.${loan.borrowerUserId === userId ? 'ownOffer' : 'offered'}`, {
            name: loan.borrowerName,
          })}
        />
      );
    case 'approved':
      return (
        <Notice
          tone="info"
          message={t(`loans.notice.${disbursement?.submittedPayoutId ? 'payoutSubmitted' : 'approved'}`, {
            amount: formatMoney(disbursement?.openPaise ?? 0),
          })}
        />
      );
    case 'closed':
      return <Notice tone="success" message={t('loans.notice.closed')} />;
    default:
      return reason ? <Notice tone="neutral" title={t('common.reason')} message={reason} /> : null;
  }
}
