import isEqual from 'lodash/isEqual';
import { toCalendarDate } from '../../lib/dates';
import type { ActiveMembership } from '../../session';
import type { Operation, Outbox } from '../../sync';
import { createDueBatchOperation } from '../dues';
import { markAttendanceOperation } from '../events';
import { createPaymentOperation } from '../payments';
import { type Batch, listAbsentees } from './batch';

/** Idempotent: a write that is queued is skipped, and the server ignores one that it already has. */
export async function queueBatch(
  outbox: Outbox,
  { orgId, organization }: ActiveMembership,
  batch: Batch,
): Promise<void> {
  const { meeting, collectedAt, attendance, fine } = batch;

  async function queueWrite<Payload>(operation: Operation<Payload>, recordId: string, payload: Payload): Promise<void> {
    if (!outbox.store.getState().items.some(item => isEqual(item.payload, payload))) {
      await outbox.enqueue(operation, { orgId, recordId, payload });
    }
  }

  for (const { id, userId, name, amountPaise } of batch.payments) {
    await queueWrite(createPaymentOperation, id, {
      orgId,
      body: {
        id,
        direction: 'to_org',
        method: 'cash',
        memberUserId: userId,
        payerName: name,
        amountPaise,
        paidAt: collectedAt,
        note: meeting?.title ?? null,
      },
    });
  }
  if (meeting && attendance.length > 0) {
    const marks = attendance.map(({ userId, isPresent }) => ({ userId, attended: isPresent }));
    const body = { updatedAt: batch.savedAt, marks };
    await queueWrite(markAttendanceOperation, meeting.id, { orgId, eventId: meeting.id, title: meeting.title, body });
  }
  if (fine) {
    await queueWrite(createDueBatchOperation, fine.id, {
      orgId,
      body: {
        ...fine,
        category: 'fine',
        debtorUserIds: listAbsentees(attendance).map(mark => mark.userId),
        dueDate: toCalendarDate(collectedAt, organization.timeZone),
      },
    });
  }
}
