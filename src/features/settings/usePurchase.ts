import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { AppError } from '../../lib/AppError';
import { type PurchaseResult, useServices } from '../../services';
import { useActiveMembership } from '../../session';
import { type OutboxItem, useOnlineAction, useOutbox, usePendingWrites } from '../../sync';
import { useSubmission } from '../../ui';
import { redeemReceiptOperation } from './api';

type PurchaseOutcome = Exclude<PurchaseResult['status'], 'failed'> | 'restored';

export interface Purchase {
  buyPlan(planId: string): void;
  restorePlan(): void;
  runningAction: 'buy' | 'restore' | null;
  outcome: PurchaseOutcome | null;
  error: unknown;
  /** The latest paid receipt that the server has not accepted yet. */
  undeliveredItem: OutboxItem | undefined;
}

export function usePurchase(): Purchase {
  const { billing } = useServices();
  const { orgId } = useActiveMembership();
  const outbox = useOutbox();
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);
  const pendingItems = usePendingWrites(redeemReceiptOperation, orgId);

  const purchaseMutation = useOnlineAction([], async (planId: string) => {
    const result = await billing.purchase(planId);
    if (result.status === 'failed') {
      throw new AppError('purchase_failed', `The store did not complete the purchase of planId ${planId}.`);
    }
    if (result.status === 'purchased') {
      const payload = { orgId, receipt: result.entitlement.receipt };
      // Unlike `submit`, `enqueue` keeps the item when the server refuses it.
      await outbox.enqueue(redeemReceiptOperation, { orgId, recordId: createUuid(), payload }).catch(error => {
        throw new AppError('receipt_not_stored', `The receipt of planId ${planId} was not stored: ${String(error)}`);
      });
    }
    return result.status;
  });

  const restoreMutation = useOnlineAction(['organization'], async (_input: void) => {
    const entitlement = await billing.restore();
    if (!entitlement) {
      throw new AppError('purchase_not_found', 'The store has no entitlement to restore.');
    }
    await redeemReceiptOperation.send({ orgId, receipt: entitlement.receipt }, null);
    return 'restored' as const;
  });

  const { submit, error } = useSubmission(async (runAction: () => Promise<PurchaseOutcome>) => {
    setOutcome(null);
    setOutcome(await runAction());
  });

  return {
    buyPlan: planId => submit(() => purchaseMutation.mutateAsync(planId)),
    restorePlan: () => submit(() => restoreMutation.mutateAsync()),
    runningAction: purchaseMutation.isPending ? 'buy' : restoreMutation.isPending ? 'restore' : null,
    outcome,
    error,
    undeliveredItem: pendingItems.at(-1),
  };
}
