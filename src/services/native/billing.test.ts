import { billing } from './billing';

test('offers no plans', async () => {
  expect(await billing.getPlans()).toEqual([]);
});

test('grants no entitlement', async () => {
  expect(await billing.purchase('pro_monthly')).toEqual({ status: 'failed' });
  expect(await billing.restore()).toBeNull();
  expect(await billing.currentEntitlement()).toBeNull();
});
