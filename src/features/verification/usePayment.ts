import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { PaymentDetail } from '../../api';
import { getErrorCode } from '../../lib/AppError';
import { useActiveMembership } from '../../session';
import { type OutboxItem, usePendingWrites } from '../../sync';
import type { QueryState } from '../../ui';
import { getPaymentQuery, updatePaymentOperation, useWithPendingPayments } from '../payments';
import { findCachedPayment, type PartialPayment } from './findCachedPayment';

interface PaymentState {
  /** Its data is the Outbox's version of the payment, the server's detail, or a cached list row, in that order. */
  query: QueryState<PartialPayment>;
  /** Set only when the data of `query` is the server's detail. */
  detail: PaymentDetail | undefined;
}

export function usePayment(paymentId: string): PaymentState {
  const { orgId } = useActiveMembership();
  const queryClient = useQueryClient();
  const isOnlyQueued = useWithPendingPayments([]).some(({ id }) => id === paymentId);
  const query = useQuery({ ...getPaymentQuery(orgId, paymentId), enabled: !isOnlyQueued });
  const cached = useMemo(() => findCachedPayment(queryClient, orgId, paymentId), [queryClient, orgId, paymentId]);
  const queued = useWithPendingPayments(query.data ? [query.data] : []).find(
    ({ id, outboxItem }) => id === paymentId && outboxItem,
  );
  const { data, error, dataUpdatedAt, refetch } = query;

  if (queued) {
    return { query: { data: queued, error: null, dataUpdatedAt: 0, refetch }, detail: undefined };
  }
  const isRowNewer = !data || (cached?.payment.version ?? 0) > data.version;
  if (cached && isRowNewer && getErrorCode(error) !== 'not_found') {
    return { query: { data: cached.payment, error, dataUpdatedAt: cached.dataUpdatedAt, refetch }, detail: undefined };
  }
  return { query: { data, error, dataUpdatedAt, refetch }, detail: data };
}

/** The write of `payment` that the server refused: its creation, or an edit. */
export function useRefusedItem(payment: PartialPayment | undefined): OutboxItem | undefined {
  const editItems = usePendingWrites(updatePaymentOperation, useActiveMembership().orgId);
  return [payment?.outboxItem, ...editItems].find(item => item?.isFailed && item.recordId === payment?.id);
}
