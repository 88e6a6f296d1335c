import { useMemo } from 'react';
import type { DirectoryEntry, PaymentSummary } from '../../api';
import { useActiveMembership } from '../../session';
import { type OutboxItem, usePendingWrites } from '../../sync';
import { useDirectory } from '../organizations';
import { createPaymentOperation, type PaymentEditPayload, type PaymentPayload, updatePaymentOperation } from './api';
import { getNamedParties } from './parties';

/** A payment as a row shows it. `outboxItem` is set until the cached data includes the payment or its edit. */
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
  outboxItem?: PaymentItem;
}

export type PaymentItem = OutboxItem<PaymentPayload | PaymentEditPayload>;
type Directory = Map<string, DirectoryEntry>;

/** Puts the payments that are still on the phone before `payments`, newest first, and applies queued edits. */
export function useWithPendingPayments(payments: PaymentSummary[]): ListedPayment[] {
  const { orgId } = useActiveMembership();
  const createItems = usePendingWrites(createPaymentOperation, orgId);
  const editItems = usePendingWrites(updatePaymentOperation, orgId);
  const directory = useDirectory({ isCacheOnly: true });
  return useMemo(
    () => mergePendingPayments(payments, createItems, editItems, directory),
    [payments, createItems, editItems, directory],
  );
}

/** An edit that was refused, or that will be because the payment is verified, leaves the stored values in the row. */
export function mergePendingPayments(
  payments: PaymentSummary[],
  createItems: PaymentItem[],
  editItems: PaymentItem[],
  directory: Directory,
): ListedPayment[] {
  const storedIds = new Set(payments.map(payment => payment.id));
  const newItems = createItems.filter(item => !storedIds.has(item.recordId)).reverse();
  const latestEdits = new Map(editItems.filter(item => !item.isFailed).map(item => [item.recordId, item]));
  return [...newItems.map(item => toListedPayment(item, directory)), ...payments].map((payment: ListedPayment) => {
    const editItem = latestEdits.get(payment.id);
    const isEditApplied = editItem && payment.status !== 'verified' && !payment.outboxItem?.isFailed;
    return isEditApplied ? { ...payment, ...toListedPayment(editItem, directory) } : payment;
  });
}

function toListedPayment(item: PaymentItem, directory: Directory): ListedPayment {
  const { body } = item.payload;
  return {
    id: item.recordId,
    status: 'submitted',
    amountPaise: body.amountPaise,
    method: body.method ?? 'upi',
    referenceId: body.referenceId ?? null,
    paidAt: body.paidAt,
    ...getNamedParties({ ...body, memberUserId: body.memberUserId ?? item.userId }, directory),
    note: body.note ?? null,
    reason: null,
    reversedAt: null,
    outboxItem: item,
  };
}
