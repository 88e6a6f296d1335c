import type { TicketDetail, TicketReply } from '../../api';
import type { OutboxItem } from '../../sync';
import type { ReplyPayload, TicketPayload } from './api';
import { mergeMessages, mergeTickets } from './mergeWrites';

const ticket = { id: 'stored', message: 'Question', replies: [] as TicketReply[] } as TicketDetail;

function createTicketItem(id: string): OutboxItem<TicketPayload> {
  return { id: `item-${id}`, recordId: id, payload: { body: { id } } } as OutboxItem<TicketPayload>;
}

function createReplyItem(id: string, recordId: string): OutboxItem<ReplyPayload> {
  return { id: `item-${id}`, recordId, payload: { body: { id, message: id } } } as OutboxItem<ReplyPayload>;
}

test('queued tickets come first, newest first', () => {
  const creates = ['older', 'newer'].map(createTicketItem);
  const tickets = mergeTickets([ticket], { creates, replies: [], unsentIds: new Set() });
  expect(tickets.map(({ id }) => id)).toEqual(['newer', 'older', 'stored']);
});

test('a stored ticket whose create is still queued is listed once', () => {
  const writes = { creates: [createTicketItem('stored')], replies: [], unsentIds: new Set<string>() };
  expect(mergeTickets([ticket], writes)).toHaveLength(1);
});

test('a ticket is marked with its unsent reply, not with a sent one', () => {
  const replies = [createReplyItem('sent', 'stored'), createReplyItem('unsent', 'stored')];
  const [merged] = mergeTickets([ticket], { creates: [], replies, unsentIds: new Set(['item-unsent']) });
  expect(merged?.unsentItem).toBe(replies[1]);
});

test('a conversation has each of its own replies once', () => {
  const replies = [
    createReplyItem('sent', 'stored'),
    createReplyItem('other', 'other'),
    createReplyItem('unsent', 'stored'),
  ];
  const detail = { ...ticket, replies: [{ id: 'sent', message: 'sent' } as TicketReply] };
  const messages = mergeMessages(detail, { creates: [], replies, unsentIds: new Set() });
  expect(messages.map(({ message }) => message)).toEqual(['Question', 'sent', 'unsent']);
});
