import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { type Phone, RECEIPT_1500 } from '../support/Phone';
import {
  addMember,
  callApi,
  createDue,
  createGroup,
  type Group,
  listPayments,
  submitPayment,
  verifyPayment,
} from '../support/api';

/** From Home, opens the payment form and fills in a cash payment. */
export async function fillCashPayment(phone: Phone, amount: string): Promise<void> {
  await phone.tap('Upload');
  await phone.getField('Amount').fill(amount);
  await phone.choose('Cash');
}

/** Shares an image from another app. The app must have started. */
export async function shareReceipt(phone: Phone, filePath = RECEIPT_1500): Promise<void> {
  const uri = `data:image/png;base64,${fs.readFileSync(filePath).toString('base64')}`;
  await phone.page.evaluate(sharedUri => window.device.shareImage(sharedUri), uri);
}

export function setUpiId(group: Group, upiId: string): Promise<unknown> {
  return callApi(group.admin, 'PATCH', `/orgs/${group.id}/settings`, { upiId });
}

/** A group that owes Sunita Devi a withdrawal of ₹400. */
export async function createGroupWithPayout(): Promise<Group> {
  const group = await createGroup();
  const member = await addMember(group);
  await createDue(group, member, 1000_00);
  await verifyPayment(group, await submitPayment(group, member, 1000_00));
  const withdrawal = { id: randomUUID(), memberUserId: member.id, amountPaise: 400_00 };
  await callApi(group.admin, 'POST', `/orgs/${group.id}/withdrawals`, withdrawal);
  return group;
}

export async function rejectLatestPayment(group: Group, reason: string) {
  const [{ id, version }] = await listPayments(group);
  return callApi(group.admin, 'POST', `/orgs/${group.id}/payments/${id}/reject`, { version, reason });
}
