import sumBy from 'lodash/sumBy';
import type { Dashboard } from '../../api';

/**
 * Whether the submitted payments of `userId` to the organization would clear all that the user owes.
 * Only `recentPayments` is read, so an older submission can cause a false negative, never a false positive.
 */
export function isDebtCovered({ recentPayments, owedByMePaise }: Dashboard, userId: string): boolean {
  const submittedPayments = recentPayments.filter(
    ({ status, payerUserId, payeeUserId }) => status === 'submitted' && payerUserId === userId && !payeeUserId,
  );
  return sumBy(submittedPayments, payment => payment.amountPaise) >= owedByMePaise;
}
