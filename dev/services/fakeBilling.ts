import type { BillingService, Entitlement, StorePlan } from '../../src/services';

export type BillingOutcome = 'success' | 'cancel' | 'failure' | 'unavailable';

const PLANS: StorePlan[] = [
  { id: 'pro_monthly', period: 'month', price: '₹199' },
  { id: 'pro_yearly', period: 'year', price: '₹1,999' },
];
const SECONDS_PER_DAY = 24 * 60 * 60;

/** A store that answers at once. Only the development server accepts its receipts. */
export function createFakeBilling(getOutcome: () => BillingOutcome = () => 'success'): BillingService {
  let entitlement: Entitlement | null = null;
  return {
    getPlans: async () => (getOutcome() === 'unavailable' ? [] : PLANS),
    async purchase(planId) {
      const outcome = getOutcome();
      if (outcome !== 'success') {
        return { status: outcome === 'cancel' ? 'cancelled' : 'failed' };
      }
      const expiry = Math.floor(Date.now() / 1000) + (planId === 'pro_yearly' ? 365 : 30) * SECONDS_PER_DAY;
      entitlement = { planId, receipt: `fake:${Math.random().toString(36).slice(2)}:${expiry}` };
      return { status: 'purchased', entitlement };
    },
    restore: async () => entitlement,
    currentEntitlement: async () => entitlement,
  };
}
