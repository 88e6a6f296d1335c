import type { QueryClient } from '@tanstack/react-query';
import maxBy from 'lodash/maxBy';
import type { PaymentDetail, PaymentSummary, Transaction } from '../../api';
import type { ListedPayment } from '../payments';

/** A payment's detail, or as much of it as a list row holds. */
export type PartialPayment = ListedPayment & Partial<PaymentDetail>;

interface CachedPayment {
  payment: PartialPayment;
  dataUpdatedAt: number;
}

/** Returns the most recent row of `paymentId` in any cached list of `orgId`. */
export function findCachedPayment(queryClient: QueryClient, orgId: string, paymentId: string): CachedPayment | null {
  const rows = queryClient
    .getQueryCache()
    .findAll({ queryKey: [orgId] })
    .flatMap(({ state: { data, dataUpdatedAt } }) =>
      findRows(data, paymentId).map(payment => ({ payment, dataUpdatedAt })),
    );
  const latest = maxBy(rows, row => row.dataUpdatedAt);
  if (!latest) {
    return null;
  }
  // Only some lists carry the image, and an edit can replace it.
  const { imageKey } = latest.payment;
  const image = rows
    .map(row => row.payment.image)
    .find(found => found && (imageKey === undefined || found.key === imageKey));
  return { ...latest, payment: { ...latest.payment, image } };
}

function findRows(data: unknown, paymentId: string): PartialPayment[] {
  if (typeof data !== 'object' || data === null) {
    return [];
  }
  if (isPayment(data)) {
    return data.id === paymentId ? [data] : [];
  }
  if (isTransaction(data)) {
    // The `occurredAt` of a reversal is not the time of the payment.
    return data.paymentId === paymentId && !data.isReversal
      ? [{ ...data, id: paymentId, status: 'verified', paidAt: data.occurredAt }]
      : [];
  }
  return Object.values(data).flatMap(value => findRows(value, paymentId));
}

function isPayment(data: object): data is PaymentSummary {
  return 'submittedBy' in data && 'payerDisplayName' in data;
}

function isTransaction(data: object): data is Transaction {
  return 'isReversal' in data && 'payerDisplayName' in data;
}
