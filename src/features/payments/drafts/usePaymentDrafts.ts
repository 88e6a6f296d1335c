import memoize from 'lodash/memoize';
import orderBy from 'lodash/orderBy';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { type Services, useServices } from '../../../services';
import { useActiveMembership } from '../../../session';
import type { ListedPayment } from '../pendingPayments';
import { DraftStore, type PaymentDraft } from './DraftStore';

export const getDraftStore = memoize((services: Services) => new DraftStore(services));

export function useDraftStore(): DraftStore {
  return getDraftStore(useServices());
}

/** The user's drafts in the active organization, newest first. */
export function usePaymentDrafts(): PaymentDraft[] {
  const { userId, orgId } = useActiveMembership();
  const { drafts } = useStore(useDraftStore().store);
  return useMemo(() => {
    const ownDrafts = drafts.filter(draft => draft.userId === userId && draft.orgId === orgId);
    return orderBy(ownDrafts, draft => draft.savedAt, 'desc');
  }, [drafts, userId, orgId]);
}

/**
 * A draft outlives its Submit if the app is killed in between. It is hidden while its payment is in the Outbox, where
 * it can still be refused, and deleted once the server has the payment.
 */
export function useUnsubmittedDrafts(payments: ListedPayment[]): PaymentDraft[] {
  const { crashReporter } = useServices();
  const draftStore = useDraftStore();
  const drafts = usePaymentDrafts();
  useEffect(() => {
    drafts
      .filter(draft => payments.some(payment => payment.id === draft.id && !payment.outboxItem))
      .forEach(draft => draftStore.deleteDraft(draft.id).catch(crashReporter.reportError));
  }, [crashReporter, draftStore, drafts, payments]);
  return drafts.filter(draft => !payments.some(payment => payment.id === draft.id));
}
