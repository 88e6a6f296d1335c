import { randomUUID } from 'node:crypto';
import { RECEIPT_1500 } from '../support/Phone';
import { addMember, callApi, createDue, createGroup, listPayments, submitPayment } from '../support/api';
import { OCR_TIMEOUT_MS } from '../support/flows';
import { expect, test } from '../support/test';
import { fillCashPayment } from './steps';

test('tapping Submit three times, with the first response dropped, makes one payment', async ({ openPhone }) => {
  const group = await createGroup();
  const phone = await openPhone(await addMember(group), group.id);
  let requestCount = 0;
  await phone.page.route(/\/payments$/, async route => {
    if (route.request().method() === 'POST' && ++requestCount === 1) {
      await route.fetch();
      return route.abort();
    }
    return route.continue();
  });
  await fillCashPayment(phone, '500');
  const repeatedRequest = phone.page.waitForResponse(
    response => response.request().method() === 'POST' && response.url().endsWith('/payments'),
  );

  await phone.getButton('Submit ₹500').click({ clickCount: 3 });

  expect((await repeatedRequest).ok()).toBe(true);
  expect(await listPayments(group)).toMatchObject([{ amountPaise: 500_00 }]);
  await expect(phone.getButton(/₹500.*Submitted/)).toHaveCount(1);
});

test('the form says what a payment settles, and sends what it is for', async ({ openPhone }) => {
  const group = await createGroup();
  const member = await addMember(group);
  await createDue(group, member, 1000_00);
  await createDue(group, member, 50_00, { category: 'fine', note: 'Late fine' });
  const phone = await openPhone(member, group.id);
  await fillCashPayment(phone, '80');
  await expect(phone.getText(/oldest dues, leaving ₹970 to pay/)).toBeVisible();

  await phone.tap('Add a purpose or note');
  await phone.page.getByRole('checkbox', { name: 'Fine' }).click();
  await expect(phone.getText(/clears Late fine\. ₹30 will be kept as an advance/)).toBeVisible();
  await phone.tap('Submit ₹80');

  await expect(phone.getButton(/₹80.*Submitted/)).toBeVisible();
  const [{ id }] = await listPayments(group);
  expect((await callApi(member, 'GET', `/orgs/${group.id}/payments/${id}`)).allocationTargets).toEqual(['fine']);
});

test('a payment with the same details as an earlier one is flagged before Submit', async ({ openPhone }) => {
  const group = await createGroup();
  const member = await addMember(group);
  await submitPayment(group, member, 500_00);
  const phone = await openPhone(member, group.id);

  await fillCashPayment(phone, '500');

  await expect(phone.getText('This may have been submitted already')).toBeVisible();
});

test("an admin's offline entry is listed under the member, and is stored as theirs", async ({ openPhone }) => {
  const group = await createGroup();
  const member = await addMember(group);
  const phone = await openPhone(group.admin, group.id);
  await phone.openTab('Payments');
  await phone.waitForCache('directory');
  await phone.setAirplaneMode(true);
  await fillCashPayment(phone, '300');
  await phone.tap(/^Whose payment/);
  await phone.tap(/Sunita Devi/);
  await phone.tap('Submit ₹300');
  await expect(phone.getButton(/Sunita Devi.*₹300.*Pending sync/)).toBeVisible();

  await phone.setAirplaneMode(false);

  await expect(phone.getButton(/1 payment is waiting for you/)).toBeVisible();
  expect(await listPayments(group)).toMatchObject([{ payerUserId: member.id, submittedBy: group.admin.id }]);
});

test('a refused payment is corrected from its detail, under the same id', async ({ openPhone }) => {
  const group = await createGroup();
  const phone = await openPhone(await addMember(group), group.id);
  await fillCashPayment(phone, '500');
  await phone.setAirplaneMode(true);
  await phone.tap('Submit ₹500');
  await expect(phone.getButton(/₹500.*Pending sync/)).toBeVisible();
  const refusedRequest = phone.page.waitForRequest(
    request => request.method() === 'POST' && request.url().endsWith('/payments'),
  );
  await phone.page.route(/\/payments$/, route => {
    const body = route.request().postDataJSON();
    const invalidBody = { ...body, counterpartyUserId: randomUUID() };
    return route.continue(body?.amountPaise === 500_00 ? { postData: invalidBody } : {});
  });
  await phone.setAirplaneMode(false);

  await phone.tap(/To the group.*₹500/);
  await expect(phone.getText('This payment was not sent')).toBeVisible();
  await phone.tap('Edit and resubmit');
  await phone.getField('Amount').fill('600');
  await phone.tap('Submit ₹600');

  const { id } = (await refusedRequest).postDataJSON();
  await expect.poll(() => listPayments(group)).toMatchObject([{ id, amountPaise: 600_00 }]);
});

test('a UPI screenshot turns a cash entry into a UPI payment, and keeps the typed amount', async ({ openPhone }) => {
  const group = await createGroup();
  const phone = await openPhone(await addMember(group), group.id);
  await fillCashPayment(phone, '500');

  await phone.pickFile('Choose screenshot', RECEIPT_1500);

  await expect(phone.getField('Reference ID')).toHaveValue('618784452726', { timeout: OCR_TIMEOUT_MS });
  await expect(phone.getField('Amount')).toHaveValue('500');
});

test("an admin's entry for a member opens for verification", async ({ openPhone }) => {
  const group = await createGroup();
  await addMember(group);
  const phone = await openPhone(group.admin, group.id);
  await phone.openTab('Payments');
  await fillCashPayment(phone, '300');
  await phone.tap(/^Whose payment/);
  await phone.tap(/Sunita Devi/);

  await phone.tap('Submit ₹300');
  await phone.tap('Verify ₹300');

  await expect(phone.getText('Verified by Asha Jadhav')).toBeVisible();
});
