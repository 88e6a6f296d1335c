import { type Phone, RECEIPT_1500 } from './Phone';
import { PASSWORD, receiveCode, type User } from './api';
import { expect } from './test';

export const OCR_TIMEOUT_MS = 90_000;

/** Fills and submits the open login form. Resolves with the code. */
export async function requestLoginCode(phone: Phone, user: User, password = PASSWORD): Promise<string> {
  await phone.getField('Mobile number').fill(user.phone.slice(3));
  await phone.getField('Password').fill(password);
  return receiveCode(user.phone, () => phone.tap('Send code'));
}

export async function logIn(phone: Phone, user: User, password = PASSWORD): Promise<void> {
  await phone.tap('Member login');
  await phone.getField('6-digit code').fill(await requestLoginCode(phone, user, password));
}

/** From Home, opens the upload form with the ₹1,500 receipt read into it. */
export async function readReceipt(phone: Phone): Promise<void> {
  await phone.tap('Upload');
  await phone.pickFile('Choose screenshot', RECEIPT_1500);
  await expect(phone.getText('We read your screenshot')).toBeVisible({ timeout: OCR_TIMEOUT_MS });
}
