import type { DueDetail, DueSummary } from '../../api';
import type { Navigation } from '../../lib/routes';
import type { ActiveMembership } from '../../session';

export interface SettlementAction {
  kind: 'pay' | 'upload' | 'receive' | 'record' | 'payout' | 'verifyPayout';
  openScreen(navigation: Navigation): void;
}

/** How the viewer can settle `due`. Null if it is closed, or if only an admin can pay it out. */
export function getSettlementAction(
  due: DueSummary & Partial<Pick<DueDetail, 'submittedPayoutId'>>,
  { userId, isAdmin }: Pick<ActiveMembership, 'userId' | 'isAdmin'>,
): SettlementAction | null {
  const { debtorUserId, openPaise: amountPaise, submittedPayoutId: paymentId } = due;
  const creditorUserId = due.creditorUserId ?? undefined;
  const targetId = due.contractId ?? undefined;
  if (amountPaise === 0) {
    return null;
  }
  if (paymentId && isAdmin) {
    return { kind: 'verifyPayout', openScreen: navigation => navigation.navigate('PaymentDetail', { paymentId }) };
  }
  if (debtorUserId === null) {
    return isAdmin ? createFormAction('payout', { payoutDueId: due.id }) : null;
  }
  if (debtorUserId === userId) {
    return creditorUserId
      ? createFormAction('upload', { counterpartyUserId: creditorUserId, amountPaise })
      : { kind: 'pay', openScreen: navigation => navigation.navigate('PayNow', { amountPaise, targetId }) };
  }
  return creditorUserId === userId
    ? createFormAction('receive', { counterpartyUserId: debtorUserId, direction: 'from_member', amountPaise })
    : createFormAction('record', {
        memberUserId: debtorUserId,
        counterpartyUserId: creditorUserId,
        amountPaise,
        targetId,
      });
}

function createFormAction(
  kind: SettlementAction['kind'],
  params: ReactNavigation.RootParamList['UploadPayment'],
): SettlementAction {
  return { kind, openScreen: navigation => navigation.navigate('UploadPayment', params) };
}
