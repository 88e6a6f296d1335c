import type { ActivityEntry } from '../../api';
import type { Navigation } from '../../lib/routes';
import { getResource } from './describeActivity';

/** Returns undefined when the entry's record has no screen. */
export function getRecordOpener(navigation: Navigation, entry: ActivityEntry): (() => void) | undefined {
  const { recordId } = entry;
  const openPayment = (): void => navigation.navigate('PaymentDetail', { paymentId: recordId });
  const openLoan = (): void => navigation.navigate('LoanDetail', { loanId: recordId });
  // A discarded chit has no name and no screen.
  const openChit = entry.chitName ? () => navigation.navigate('ChitDetail', { chitId: recordId }) : undefined;
  const openers: Record<string, (() => void) | undefined> = {
    payment: openPayment,
    bank_statement: openPayment,
    import: () => navigation.navigate('Tabs', { screen: 'Members' }),
    due: () => navigation.navigate('DueDetail', { dueId: recordId }),
    due_batch: () => navigation.navigate('Dues'),
    loan: openLoan,
    chit: openChit,
    contract: openChit ?? openLoan,
    schedule: () => navigation.navigate('ScheduleDetail', { scheduleId: recordId }),
    cash_entry: () => navigation.navigate('CashEntry', { entryId: recordId }),
    event: () => navigation.navigate('EventDetail', { eventId: recordId }),
    // Linking changes a member's user id, so older entries refer to no membership.
    membership: entry.subjectName ? () => navigation.navigate('MemberDetail', { userId: recordId }) : undefined,
    organization: () => navigation.navigate(entry.action === 'organization.plan_changed' ? 'Plans' : 'GroupSettings'),
  };
  return openers[getResource(entry)];
}
