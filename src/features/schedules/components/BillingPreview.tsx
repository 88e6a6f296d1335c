import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsConnected } from '../../../lib/useIsConnected';
import { useActiveMembership } from '../../../session';
import { Dialog, ErrorNotice, Notice, Skeleton, useFormat } from '../../../ui';
import { getPreviewQuery, type ScheduleTerms } from '../api';

/** Shows what saving `terms` bills at once, and what it bills next. */
export function BillingPreview({ terms }: { terms: ScheduleTerms }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatShortDate, getToday } = useFormat();
  const { data: preview, error, refetch } = useQuery(getPreviewQuery(useActiveMembership().orgId, terms));
  if (!useIsConnected()) {
    return <Notice tone="info" icon="cloud-off-outline" message={t('errors.online_only')} />;
  }
  if (error) {
    return <ErrorNotice error={error} action={{ label: t('common.retry'), onPress: refetch }} />;
  }
  if (!preview) {
    return <Skeleton rowCount={1} />;
  }
  const { billedDueDates, advancePaise } = preview;
  const [nextPeriod] = preview.upcomingPeriods;
  const amount = formatMoney(terms.body.amountPaise);
  const isOverdue = billedDueDates.some(dueDate => dueDate < getToday());
  const sentences = [
    t('schedules.preview.billed', {
      count: preview.memberCount,
      amount,
      dates: billedDueDates.map(formatShortDate).join(', '),
    }),
    isOverdue && t('schedules.preview.overdue'),
    advancePaise > 0 &&
      t('schedules.preview.advance', { count: preview.advanceMemberCount, amount: formatMoney(advancePaise) }),
  ];
  return (
    <>
      {billedDueDates.length > 0 && (
        <Notice
          tone={isOverdue ? 'warning' : 'primary'}
          icon="clipboard-plus-outline"
          title={t('schedules.preview.billedTitle', { total: formatMoney(preview.totalPaise) })}
          message={sentences.filter(Boolean).join('\n')}
        />
      )}
      {nextPeriod && (
        <Notice
          tone="neutral"
          icon="calendar-sync-outline"
          title={billedDueDates.length > 0 ? undefined : t('schedules.preview.nothingBilled')}
          message={t('schedules.preview.next', {
            amount,
            dueDate: formatShortDate(nextPeriod.dueDate),
            billingDate: formatShortDate(nextPeriod.billingDate),
          })}
        />
      )}
    </>
  );
}

interface BillingDialogProps {
  terms: ScheduleTerms;
  title: string;
  confirmLabel: string;
  onConfirm(): unknown;
  onClose(): void;
}

/** A due cannot be deleted, so the admin confirms only once the preview has loaded. */
export function BillingDialog({ terms, ...props }: BillingDialogProps): ReactElement {
  const isConnected = useIsConnected();
  const { isSuccess } = useQuery(getPreviewQuery(useActiveMembership().orgId, terms));
  return (
    <Dialog {...props} isConfirmDisabled={!isSuccess || !isConnected}>
      <BillingPreview terms={terms} />
    </Dialog>
  );
}
