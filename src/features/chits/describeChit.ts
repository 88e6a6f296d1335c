import type { TFunction } from 'i18next';
import type { ChitStatus, ChitSummary, ChitTicketSummary } from '../../api';
import type { Tone } from '../../theme';
import type { PillProps } from '../../ui';

const STATUS_TONES: Record<ChitStatus, Tone> = { draft: 'warning', running: 'success', finished: 'neutral' };

export function getStatusPill(t: TFunction, status: ChitStatus): PillProps {
  return { label: t(`chits.status.${status}`), tone: STATUS_TONES[status] };
}

/** The state of a ticket's or a month's installments. */
export function getPaymentPill(
  t: TFunction,
  { openPaise, overduePaise }: Pick<ChitTicketSummary, 'openPaise' | 'overduePaise'>,
): PillProps {
  if (overduePaise > 0) {
    return { label: t('chits.payment.overdue'), tone: 'danger' };
  }
  return openPaise > 0
    ? { label: t('chits.payment.open'), tone: 'warning' }
    : { label: t('chits.payment.paid'), tone: 'success' };
}

/** A draft progresses by assigned tickets, and a started chit by auctions. */
export function getProgress(t: TFunction, chit: ChitSummary): { text: string; fraction: number } {
  const isDraft = chit.status === 'draft';
  const done = isDraft ? chit.assignedTicketCount : chit.auctionCount;
  return {
    text: t(isDraft ? 'chits.assignedProgress' : 'chits.auctionProgress', { done, total: chit.ticketCount }),
    fraction: done / chit.ticketCount,
  };
}
