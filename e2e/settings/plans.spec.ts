import { API_URL } from '../support/config';
import { expect, test } from './support';

test('a purchase upgrades the group', async ({ phone }) => {
  await phone.tap('Plan');
  await phone.choose(/^Yearly/);

  await phone.tap('Get Pro for ₹1,999 a year');

  await expect(phone.getText('Thank you. Your group now has Pro.')).toBeVisible();
  await expect(phone.getText(/^Active until/)).toBeVisible();
});

test('a receipt that could not be delivered is sent after a restart', async ({ phone, group }) => {
  await phone.tap('Plan');
  await expect(phone.getText('1 of 25')).toBeVisible();
  await phone.page.route(`${API_URL}/orgs/${group.id}/plan`, route => route.abort());
  await phone.tap(/^Get Pro/);
  await expect(phone.getText(/^Your purchase is saved on this phone/)).toBeVisible();
  await expect(phone.getButton(/^Get Pro/)).toHaveCount(0);

  await phone.restart();
  await phone.page.unrouteAll();
  await phone.openTab('More');
  await phone.tap('Plan');

  await expect(phone.getText('Pro plan')).toBeVisible();
});

test('restore redeems a purchase that the app never heard of', async ({ phone }) => {
  await phone.page.evaluate(() => window.device.services.billing.purchase('pro_monthly'));
  await phone.tap('Plan');
  await expect(phone.getText(/^You have bought Pro on this phone/)).toBeVisible();

  await phone.tap('Restore purchase');

  await expect(phone.getText('Pro plan')).toBeVisible();
});

test('a cancelled or failed purchase says so, and leaves the free plan', async ({ phone }) => {
  await phone.tap('Plan');

  await phone.setDevice({ billingOutcome: 'cancel' });
  await phone.tap(/^Get Pro/);
  await expect(phone.getText(/^You cancelled the purchase/)).toBeVisible();
  await phone.setDevice({ billingOutcome: 'failure' });
  await phone.tap(/^Get Pro/);
  await expect(phone.getText(/^The store could not complete/)).toBeVisible();

  await expect(phone.getText('Free plan')).toBeVisible();
});

test('without a store, Plans opens a ticket to the operator', async ({ phone }) => {
  await phone.setDevice({ billingOutcome: 'unavailable' });

  await phone.tap('Plan');
  await phone.tap('Contact support');

  await expect(phone.page.getByRole('radio', { name: 'Mandali support' })).toBeChecked();
});
