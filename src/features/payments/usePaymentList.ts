import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import type { PaymentStatus } from '../../api';
import { useIsConnected } from '../../lib/useIsConnected';
import { useActiveMembership } from '../../session';
import { usePageItems } from '../../ui';
import { getPaymentsQuery } from './api';
import { useUnsubmittedDrafts } from './drafts/usePaymentDrafts';
import { useWithPendingPayments } from './pendingPayments';

/** Drafts, then pending payments, then the server's. A search covers only the server's. */
export function usePaymentList(status: PaymentStatus | undefined, search: string | undefined) {
  const { orgId } = useActiveMembership();
  const queryClient = useQueryClient();
  // Offline, a status that was never loaded is taken from the cached list of all payments.
  const usesFullList = !useIsConnected() && !queryClient.getQueryData(getPaymentsQuery(orgId, { status }).queryKey);
  const query = useInfiniteQuery(getPaymentsQuery(orgId, { status: usesFullList ? undefined : status, search }));
  const storedPayments = usePageItems(query.data);
  const payments = useWithPendingPayments(storedPayments);
  const drafts = useUnsubmittedDrafts(payments);
  const matches = payments.filter(
    payment =>
      (!status || payment.status === status) && (!search || storedPayments.some(({ id }) => id === payment.id)),
  );
  return { query, items: status || search ? matches : [...drafts, ...matches] };
}
