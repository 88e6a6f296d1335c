export interface StorePlan {
  id: string;
  period: 'month' | 'year';
  /** Formatted by the store, in the buyer's currency. */
  price: string;
}

export interface Entitlement {
  planId: string;
  receipt: string;
}

export type PurchaseResult =
  { status: 'purchased'; entitlement: Entitlement } | { status: 'cancelled' } | { status: 'failed' };

export interface BillingService {
  /** Resolves with no plans when no store is available. */
  getPlans(): Promise<StorePlan[]>;
  purchase(planId: string): Promise<PurchaseResult>;
  restore(): Promise<Entitlement | null>;
  currentEntitlement(): Promise<Entitlement | null>;
}
