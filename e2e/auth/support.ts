import type { Phone } from '../support/Phone';
import { PASSWORD, receiveCode, type User } from '../support/api';
import { logIn } from '../support/flows';
import { expect } from '../support/test';

/** Fills the personal fields of the open Register form and submits it. Resolves with the code. */
export async function submitRegistration(phone: Phone, phoneNumber: string): Promise<string> {
  await phone.getField('Your name').fill('Meena Pawar');
  await phone.getField('Mobile number').fill(`0${phoneNumber.slice(3, 8)} ${phoneNumber.slice(8)}`);
  await phone.getField('Password').fill(PASSWORD);
  return receiveCode(phoneNumber, () => phone.tap('Send code'));
}

/** Logs in through the screens, since only a login stores the password hash, and leaves Profile open. */
export async function logInAndEnableLock(phone: Phone, user: User): Promise<void> {
  await logIn(phone, user);
  await phone.tap(/Jyoti Self-Help Group/);
  await phone.openTab('More');
  await phone.tap(new RegExp(user.name));
  const lockSwitch = phone.page.getByRole('switch', { name: 'Fingerprint lock' });
  await lockSwitch.click();
  await expect(lockSwitch).toBeChecked();
}

export async function leaveAndResume(phone: Phone): Promise<void> {
  await phone.setDevice({ isForeground: false });
  await phone.setDevice({ isForeground: true });
}

export function getWrongCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}
