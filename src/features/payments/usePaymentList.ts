import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { PaymentStatus } from '../../api';
import { useIsConnected } from '../../lib/useIsConnected';
import { useActiveMembership } from '../../session';
import { useFormat, usePageItems } from '../../ui';
import { getPaymentsQuery } from './api';
import { useUnsubmittedDrafts } from './drafts/usePaymentDrafts';
import { useWithPendingPayments } from './pendingPayments';

/** Drafts, then pending payments, then the server's. A search covers only the server's. */
export function usePaymentList(status: PaymentStatus | undefined, search: string | undefined) {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();
  const { orgId } = useActiveMembership();
  const queryClient = useQueryClient();
  // Offline, a status that was never loaded is taken from the cached list of all payments.
  const usesFullList = !useIsConnected() && !queryClient.getQueryData(getPaymentsQuery(orgId, { status }).queryKey);
  const query = useInfiniteQuery(getPaymentsQuery(orgId, { status: usesFullList ? undefined : status, search }));
  const storedPayments = usePageItems(query.data);
  const payments = useWithPendingPayments(storedPayments);
  const drafts = useUnsubmittedDrafts(payments);
  const storedIds = new Set(storedPayments.map(({ id }) => id));
  const matches = payments.filter(
    payment => (!status || payment.status === status) && (!search || storedIds.has(payment.id)),
  );
  const items = status || search ? matches : [...drafts, ...matches];

  function getSectionTitle(item: (typeof items)[number]): string {
    if ('savedAt' in item) {
      return t('payments.draft.section');
    }
    // A pending payment comes first whatever its date, so its month would be out of order.
    return storedIds.has(item.id) ? formatMonth(item.paidAt) : t('unsynced.title');
  }

  return { query, items, getSectionTitle };
}
