import fs from 'node:fs';
import { type Phone, RECEIPT_1500 } from '../support/Phone';
import { callApi, type Group } from '../support/api';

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
