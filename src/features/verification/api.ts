import { type PaymentSummary, readData, rejectPayment, verifyPayment } from '../../api';
import { useActiveMembership } from '../../session';
import { useOnlineAction } from '../../sync';
import { getPaymentsQuery } from '../payments';

export const getQueueQuery = (orgId: string) => getPaymentsQuery(orgId, { status: 'submitted', order: 'oldest' });

/** Sends the version that the admin saw, so a payment that changed since is not verified. */
export function useVerifyPayment({ id, version }: PaymentSummary) {
  const { orgId } = useActiveMembership();
  return useOnlineAction(['payment'], (confirmDuplicate: boolean) =>
    readData(verifyPayment({ path: { orgId, id }, body: { version, confirmDuplicate } })),
  );
}

export function useRejectPayment({ id, version }: PaymentSummary) {
  const { orgId } = useActiveMembership();
  return useOnlineAction(['payment'], (reason: string) =>
    readData(rejectPayment({ path: { orgId, id }, body: { version, reason } })),
  );
}
