import fs from 'node:fs';
import path from 'node:path';
import type { TextLine } from '../../../../services';
import { parseReceipt, type Receipt } from '../parseReceipt';

const FIELDS = {
  amount_paise: 'amountPaise',
  reference_id: 'referenceId',
  paid_on: 'paidOn',
  paid_time: 'paidTime',
  payer_name: 'payerName',
  payee_name: 'payeeName',
  outcome: 'outcome',
} as const satisfies Record<string, keyof Receipt>;

export type Field = keyof typeof FIELDS;

export interface ReceiptCase {
  id: string;
  captured_at: string;
  lines: TextLine[];
  expected: Record<Field, string | number | null>;
}

export interface Mismatch {
  id: string;
  field: Field;
  expected: string | number | null;
  actual: string | number | null;
}

export const CASES_DIRECTORY = path.resolve('cases/receipts');
const FIELD_NAMES = Object.keys(FIELDS) as Field[];

export function loadCases(fileName: string): ReceiptCase[] {
  const rows = fs.readFileSync(path.resolve(CASES_DIRECTORY, fileName), 'utf8').trim().split('\n');
  return rows.map(row => JSON.parse(row));
}

/** Compares names case-insensitively. A null is right only where null is expected. */
export function findMismatches({ id, lines, captured_at, expected }: ReceiptCase): Mismatch[] {
  const receipt = parseReceipt(lines, new Date(captured_at));
  return FIELD_NAMES.map(field => ({ id, field, expected: expected[field], actual: receipt[FIELDS[field]] })).filter(
    result => String(result.actual).toLowerCase() !== String(result.expected).toLowerCase(),
  );
}
