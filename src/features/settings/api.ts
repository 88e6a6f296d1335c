import { queryOptions } from '@tanstack/react-query';
import {
  getOrganizationSettings,
  getPlan,
  type PlanStatus,
  readData,
  redeemPlanReceipt,
  regenerateJoinCode,
  type SettingsUpdate,
  updateOrganizationSettings,
} from '../../api';
import type { BillingService } from '../../services';
import { useActiveMembership } from '../../session';
import { type Operation, useOnlineAction, USER_SCOPE } from '../../sync';

export const getSettingsQuery = (orgId: string) =>
  queryOptions({
    queryKey: [orgId, 'settings'],
    queryFn: () => readData(getOrganizationSettings({ path: { orgId } })),
    // The first due or payment locks the currency.
    meta: { resources: ['organization', 'due', 'payment'] },
  });

export const getPlanQuery = (orgId: string) =>
  queryOptions({
    queryKey: [orgId, 'plan'],
    queryFn: () => readData(getPlan({ path: { orgId } })),
    meta: { resources: ['organization', 'membership', 'event'] },
  });

export const getStoreQuery = (billing: BillingService) =>
  queryOptions({
    queryKey: [USER_SCOPE, 'store'],
    async queryFn() {
      const [plans, entitlement] = await Promise.all([billing.getPlans(), billing.currentEntitlement()]);
      return { plans, hasEntitlement: entitlement !== null };
    },
    staleTime: 0,
    meta: { resources: ['organization'], isTransient: true },
  });

export function useUpdateSettings() {
  const { orgId } = useActiveMembership();
  return useOnlineAction(['organization'], (body: SettingsUpdate) =>
    readData(updateOrganizationSettings({ path: { orgId }, body })),
  );
}

export function useRegenerateJoinCode() {
  const { orgId } = useActiveMembership();
  return useOnlineAction(['organization'], (_input: void) => regenerateJoinCode({ path: { orgId } }));
}

/** Buying needs a connection, but the store has then taken the money, so the receipt goes through the Outbox. */
export const redeemReceiptOperation: Operation<{ orgId: string; receipt: string }, PlanStatus> = {
  name: 'plan.redeemReceipt',
  resources: ['organization'],
  send: ({ orgId, receipt }) => readData(redeemPlanReceipt({ path: { orgId }, body: { receipt } })),
  describe: (_payload, t) => ({ title: t('settings.plans.unsyncedPurchase') }),
};
