import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveMembership } from '../../session';
import { type PagedListProps, usePageItems } from '../../ui';
import { DueRow, useDues } from '../dues';
import { getParticipationQuery, ParticipationRow } from '../events';
import { getPaymentsQuery, PaymentRow, useWithPendingPayments } from '../payments';

export type RecordKind = 'dues' | 'payments' | 'attendance';

interface RecordRow {
  key: string;
  element: ReactElement;
}

export type RecordList = Pick<PagedListProps<RecordRow>, 'query' | 'items' | 'empty'>;

/** Loads every list at once, so that a member who was opened once has all of them offline. */
export function useMemberRecords(userId: string): Record<RecordKind, RecordList> {
  const { t } = useTranslation();
  const { orgId } = useActiveMembership();
  const dues = useDues({ memberUserId: userId });
  const paymentsQuery = useInfiniteQuery(getPaymentsQuery(orgId, { memberUserId: userId }));
  const attendanceQuery = useInfiniteQuery(getParticipationQuery(orgId, userId));
  const payments = useWithPendingPayments(usePageItems(paymentsQuery.data)).filter(
    payment => payment.payerUserId === userId || payment.payeeUserId === userId,
  );
  const entries = usePageItems(attendanceQuery.data);

  const getEmptyTexts = (kind: RecordKind) => ({
    title: t(`members.empty.${kind}.title`),
    message: t(`members.empty.${kind}.message`),
  });

  return {
    dues: {
      query: dues.query,
      items: dues.items.map(due => ({ key: due.id, element: <DueRow due={due} ownerUserId={userId} /> })),
      empty: { icon: 'piggy-bank-outline', ...getEmptyTexts('dues') },
    },
    payments: {
      query: paymentsQuery,
      items: payments.map(payment => ({
        key: payment.id,
        element: <PaymentRow payment={payment} ownerUserId={userId} />,
      })),
      empty: { icon: 'receipt-text-outline', ...getEmptyTexts('payments') },
    },
    attendance: {
      query: attendanceQuery,
      items: entries.map(entry => ({ key: entry.eventId, element: <ParticipationRow entry={entry} /> })),
      empty: { icon: 'calendar-check-outline', ...getEmptyTexts('attendance') },
    },
  };
}
