import type { BillingService } from '..';

/** No store is connected, so no plan is on sale. */
export const billing: BillingService = {
  getPlans: async () => [],
  purchase: async () => ({ status: 'failed' }),
  restore: async () => null,
  currentEntitlement: async () => null,
};
