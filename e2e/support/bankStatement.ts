import { randomUUID } from 'node:crypto';
import { callApi, type Group, type User } from './api';

/** A day of December 2024, a narration and an amount in rupees. */
type CreditRow = [day: number, narration: string, rupees: number];

export function buildStatementFile(rows: CreditRow[]) {
  const lines = rows.map(([day, narration, rupees]) => `${day} Dec 2024,${narration},,${rupees}.00`);
  const text = ['Txn Date,Description,Debit,Credit', ...lines].join('\n');
  return { name: 'statement.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
}

/** The admin enters it, so that it needs no image. */
export function submitBankPayment(group: Group, member: User, day: number, rupees: number, fields = {}) {
  const paidAt = new Date(Date.UTC(2024, 11, day, 6)).toISOString();
  const body = { id: randomUUID(), direction: 'to_org', method: 'upi', memberUserId: member.id, paidAt };
  return callApi(group.admin, 'POST', `/orgs/${group.id}/payments`, { ...body, amountPaise: rupees * 100, ...fields });
}
