import { logInAndEnableLock } from '../auth/support';
import type { Phone } from '../support/Phone';
import { addMember, createGroup, listPayments } from '../support/api';
import { logIn, OCR_TIMEOUT_MS } from '../support/flows';
import { expect, test } from '../support/test';
import { fillCashPayment, shareReceipt } from './steps';

async function saveDraft(phone: Phone): Promise<void> {
  await phone.tap('Back');
  await phone.tap('Save draft');
  await expect(phone.getText(/Draft saved/)).toBeVisible();
}

test('an image shared while signed out survives a restart, and opens in the group chosen at login', async ({
  openPhone,
}) => {
  const [firstGroup, secondGroup] = [await createGroup(), await createGroup('Sakhi Bachat Gat')];
  const member = await addMember(secondGroup, await addMember(firstGroup));
  const phone = await openPhone();
  await expect(phone.getButton('Member login')).toBeVisible();
  await shareReceipt(phone);
  await expect(phone.getText(/Log in to upload it/)).toBeVisible();
  await phone.restart();

  await logIn(phone, member);
  await phone.tap(/Sakhi Bachat Gat/);
  await phone.getButton('Submit ₹1,500').click({ timeout: OCR_TIMEOUT_MS });

  await expect.poll(() => listPayments(secondGroup)).toMatchObject([{ amountPaise: 1500_00 }]);
});

test('a shared image becomes a draft of the chosen group only, and keeps its image after a restart', async ({
  openPhone,
}) => {
  const [firstGroup, secondGroup] = [await createGroup(), await createGroup('Sakhi Bachat Gat')];
  const phone = await openPhone(await addMember(secondGroup, await addMember(firstGroup)), firstGroup.id);
  await expect(phone.getButton('Upload')).toBeVisible();
  await shareReceipt(phone);
  await phone.tap(/Sakhi Bachat Gat/);
  await expect(phone.getButton('Submit ₹1,500')).toBeVisible({ timeout: OCR_TIMEOUT_MS });
  await saveDraft(phone);

  await phone.restart();
  await phone.openTab('Payments');
  await phone.tap(/₹1,500.*Draft/);
  await phone.tap('Submit ₹1,500');

  await expect(phone.getButton(/₹1,500.*Submitted/)).toBeVisible();
  await expect(phone.getButton(/Draft/)).toHaveCount(0);
  expect(await listPayments(secondGroup)).toMatchObject([{ imageKey: expect.any(String) }]);
  expect(await listPayments(firstGroup)).toEqual([]);
});

test('a draft that outlives its Submit is not offered again', async ({ openPhone }) => {
  const group = await createGroup();
  const phone = await openPhone(await addMember(group), group.id);
  const readDrafts = () =>
    phone.page.evaluate(() => Object.entries(localStorage).filter(([key]) => key.includes('paymentDraft')));
  await fillCashPayment(phone, '500');
  await saveDraft(phone);
  const [storedDraft] = await readDrafts();
  await phone.openTab('Payments');
  await phone.tap(/₹500.*Draft/);
  await phone.tap('Submit ₹500');
  await expect.poll(readDrafts).toEqual([]);

  // The state after the app is killed between storing the payment and deleting its draft.
  await phone.page.evaluate(([key, value]) => localStorage.setItem(key, value), storedDraft);
  await phone.restart();
  await phone.openTab('Payments');

  await expect.poll(readDrafts).toEqual([]);
  await expect(phone.getButton(/₹500/)).toHaveText([/Submitted/]);
});

test('an image shared while the app is locked shows only after it is unlocked', async ({ openPhone }) => {
  const phone = await openPhone();
  await logInAndEnableLock(phone, (await createGroup()).admin);
  await phone.setDevice({ isForeground: false });
  await expect(phone.getHeading('Mandali is locked')).toBeVisible();

  await shareReceipt(phone);
  await expect(phone.page.getByText('Upload payment')).toBeAttached();
  await expect(phone.getHeading('Upload payment')).toBeHidden();
  await phone.setDevice({ isForeground: true });

  await expect(phone.getButton('Submit ₹1,500')).toBeVisible({ timeout: OCR_TIMEOUT_MS });
});

test('a form that was open when the app was killed in the background is a draft', async ({ openPhone }) => {
  const group = await createGroup();
  const phone = await openPhone(await addMember(group), group.id);
  await fillCashPayment(phone, '500');

  await phone.setDevice({ isForeground: false });
  await phone.page.waitForFunction(() => Object.keys(localStorage).some(key => key.includes('paymentDraft')));
  await phone.restart();
  await phone.openTab('Payments');

  await expect(phone.getButton(/₹500.*Draft/)).toBeVisible();
});
