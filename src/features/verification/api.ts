import chunk from 'lodash/chunk';
import {
  type BatchVerificationItem,
  type PaymentSummary,
  type PaymentVersion,
  readData,
  rejectPayment,
  reversePayment,
  verifyPayment,
  verifyPayments,
} from '../../api';
import { useActiveMembership } from '../../session';
import { useOnlineAction } from '../../sync';

const MAX_BATCH_PAYMENT_COUNT = 200;

/** Sends the version that the admin saw, so a payment that changed since is not verified. */
export function useVerifyPayment() {
  const { orgId } = useActiveMembership();
  return useOnlineAction(
    ['payment'],
    ({ id, version, confirmDuplicate }: PaymentVersion & { confirmDuplicate: boolean }) =>
      readData(verifyPayment({ path: { orgId, id }, body: { version, confirmDuplicate } })),
  );
}

/** Resolves with one item per payment. An `outcome` other than `verified` is the error code of a skipped payment. */
export function useVerifyPayments() {
  const { orgId } = useActiveMembership();
  return useOnlineAction(['payment', 'due'], async (payments: PaymentVersion[]) => {
    const items: BatchVerificationItem[] = [];
    for (const batch of chunk(payments, MAX_BATCH_PAYMENT_COUNT)) {
      const body = { payments: batch.map(({ id, version }) => ({ id, version })) };
      items.push(...(await readData(verifyPayments({ path: { orgId }, body }))).items);
    }
    return items;
  });
}

export function useRejectPayment() {
  const { orgId } = useActiveMembership();
  return useOnlineAction(['payment'], ({ id, version, reason }: PaymentVersion & { reason: string }) =>
    readData(rejectPayment({ path: { orgId, id }, body: { version, reason } })),
  );
}

export function useReversePayment({ id, version }: PaymentSummary) {
  const { orgId } = useActiveMembership();
  return useOnlineAction(['payment', 'due'], (reason: string) =>
    readData(reversePayment({ path: { orgId, id }, body: { version, reason } })),
  );
}
