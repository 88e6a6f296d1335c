import sumBy from 'lodash/sumBy';
import type { CollectionSheetRow, Contract, PaymentCreate } from '../../api';

type QueuedPayment = Pick<PaymentCreate, 'amountPaise' | 'allocationTargets'>;

const OTHER_CATEGORIES = ['fee', 'fine', 'other'];

/** Counts `payments`, which the server has not seen, as submitted. Each covers at most what its targets owe. */
export function addQueuedPayments(
  member: CollectionSheetRow,
  payments: QueuedPayment[],
  contracts: Contract[],
): CollectionSheetRow {
  // A sheet that an earlier version of the app cached has only `submittedPaise`.
  const { submittedPaise, coveredPaise = submittedPaise, coveredOverduePaise = submittedPaise } = member;
  const queuedCoveredPaise = sumBy(payments, ({ amountPaise, allocationTargets = [] }) =>
    Math.min(amountPaise, getTargetedPaise(member, allocationTargets, contracts)),
  );
  return {
    ...member,
    submittedPaise: submittedPaise + sumBy(payments, payment => payment.amountPaise),
    coveredPaise: coveredPaise + queuedCoveredPaise,
    coveredOverduePaise: coveredOverduePaise + queuedCoveredPaise,
  };
}

function getTargetedPaise(member: CollectionSheetRow, targets: string[], contracts: Contract[]): number {
  const { openPaise, savingsPaise = 0, loanPaise = 0, chitPaise = 0 } = member;
  if (targets.length === 0) {
    return openPaise;
  }
  const hasOtherCategory = targets.some(target => OTHER_CATEGORIES.includes(target));
  return (
    sumBy(contracts, contract => (targets.includes(contract.id) ? contract.openPaise : 0)) +
    (targets.includes('savings') ? savingsPaise : 0) +
    (hasOtherCategory ? openPaise - savingsPaise - loanPaise - chitPaise : 0)
  );
}
