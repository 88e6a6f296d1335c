import type { TextLine } from '../../../services';
import { findAmount } from './amount';
import { buildLayout } from './layout';
import { findOutcome, type Outcome } from './outcome';
import { findParties, isPaymentList } from './parties';
import { findReferenceId, hasReferenceLabel } from './reference';
import { findTimestamp } from './timestamp';

/** Each field is null when the text does not determine it. */
export interface Receipt {
  amountPaise: number | null;
  /** Two to four amounts to choose from when the amount is ambiguous; `amountPaise` is then null. */
  amountCandidatesPaise: number[] | null;
  /** The 12-digit UPI reference. */
  referenceId: string | null;
  /** YYYY-MM-DD. */
  paidOn: string | null;
  /** HH:MM, in 24 hours. */
  paidTime: string | null;
  payerName: string | null;
  payeeName: string | null;
  outcome: Outcome | null;
}

const EMPTY_RECEIPT: Receipt = {
  amountPaise: null,
  amountCandidatesPaise: null,
  referenceId: null,
  paidOn: null,
  paidTime: null,
  payerName: null,
  payeeName: null,
  outcome: null,
};

/** Extracts a payment from the recognized lines of a screenshot. `capturedAt` resolves dates that have no year. */
export function parseReceipt(lines: TextLine[], capturedAt: Date): Receipt {
  const layout = buildLayout(lines);
  const outcome = findOutcome(layout);
  const referenceId = findReferenceId(layout);
  const { paidOn, paidTime, isStandalone } = findTimestamp(layout, capturedAt);
  // Bills, chats and balance screens also contain amounts, dates and names.
  const isReceipt = outcome !== null || referenceId !== null || isStandalone || hasReferenceLabel(layout);
  if (!isReceipt || (referenceId === null && isPaymentList(layout))) {
    return { ...EMPTY_RECEIPT };
  }
  return { ...findAmount(layout), referenceId, paidOn, paidTime, ...findParties(layout), outcome };
}
