import { getRecordOpener } from './getRecordOpener';

test.each([
  [{ action: 'due.waived' }, ['DueDetail', { dueId: 'record' }]],
  [{ action: 'due_batch.created' }, ['Dues']],
  [{ action: 'schedule.billed' }, ['ScheduleDetail', { scheduleId: 'record' }]],
  [{ action: 'cash_entry.reversed' }, ['CashEntry', { entryId: 'record' }]],
  [{ action: 'bank_statement.confirmed' }, ['PaymentDetail', { paymentId: 'record' }]],
  [{ action: 'import.committed' }, ['Tabs', { screen: 'Members' }]],
  [{ action: 'event.approved' }, ['EventDetail', { eventId: 'record' }]],
  [{ action: 'membership.approved' }, ['MemberDetail', { userId: 'record' }]],
  [{ action: 'organization.edited' }, ['GroupSettings']],
  [{ action: 'organization.plan_changed' }, ['Plans']],
])('%j opens %j', (fields, expected) => {
  const navigate = jest.fn();

  getRecordOpener({ navigate }, { subjectName: 'Sunita', recordId: 'record', ...fields })();

  expect(navigate).toHaveBeenCalledWith(...expected);
});

test('a membership entry without a subjectName has no opener', () => {
  expect(getRecordOpener({}, { action: 'membership.added', subjectName: null })).toBeUndefined();
});
