import { useMemo } from 'react';
import type { DirectoryEntry, PaymentSummary } from '../../api';
import { useActiveMembership } from '../../session';
import { type OutboxItem, usePendingWrites } from '../../sync';
import { useDirectory } from '../organizations';
import { createPaymentOperation, type PaymentPayload } from './api';

/** A payment as a row shows it. `outboxItem` is set until the cached data includes the payment. */
export interface ListedPayment extends Pick<
  PaymentSummary,
  | 'id'
  | 'status'
  | 'amountPaise'
  | 'method'
  | 'referenceId'
  | 'paidAt'
  | 'payerUserId'
  | 'payeeUserId'
  | 'payerDisplayName'
  | 'payeeDisplayName'
  | 'note'
  | 'reason'
  | 'reversedAt'
> {
  outboxItem?: OutboxItem<PaymentPayload>;
}

/** Puts the payments that are still on the phone before `payments`, newest first. */
export function useWithPendingPayments(payments: PaymentSummary[]): ListedPayment[] {
  const items = usePendingWrites(createPaymentOperation, useActiveMembership().orgId);
  const directory = useDirectory();
  return useMemo(() => {
    const storedIds = new Set(payments.map(payment => payment.id));
    const pendingItems = items.filter(item => !storedIds.has(item.recordId)).reverse();
    return [...pendingItems.map(item => toListedPayment(item, directory)), ...payments];
  }, [payments, items, directory]);
}

function toListedPayment(item: OutboxItem<PaymentPayload>, directory: Map<string, DirectoryEntry>): ListedPayment {
  const { body } = item.payload;
  const parties = [item.userId, body.counterpartyUserId ?? null];
  const isIncoming = body.direction === 'from_member' || body.direction === 'from_org';
  const [payerUserId = null, payeeUserId = null] = isIncoming ? parties.reverse() : parties;
  return {
    id: body.id,
    status: 'submitted',
    amountPaise: body.amountPaise,
    method: body.method ?? 'upi',
    referenceId: body.referenceId ?? null,
    paidAt: body.paidAt,
    payerUserId,
    payeeUserId,
    payerDisplayName: directory.get(payerUserId ?? '')?.name ?? null,
    payeeDisplayName: directory.get(payeeUserId ?? '')?.name ?? null,
    note: body.note ?? null,
    reason: null,
    reversedAt: null,
    outboxItem: item,
  };
}
