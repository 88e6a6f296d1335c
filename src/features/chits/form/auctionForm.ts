import type { TFunction } from 'i18next';
import * as z from 'zod/mini';
import type { ChitAuctionSummary, ChitDetail, ChitTicketSummary } from '../../../api';
import type { CalendarDate } from '../../../lib/dates';
import { createDecimalRule, createRequiredTextRule, toAmountText } from '../../../ui';

/** The next auction of `chit`, or the correction of `auction`. */
export interface AuctionContext {
  chit: ChitDetail;
  auction?: ChitAuctionSummary;
}

export const createAuctionSchema = (t: TFunction, isCorrection: boolean) =>
  z.object({
    ticketId: createRequiredTextRule(t('chits.record.ticketRequired')),
    discountPaise: createDecimalRule(t('chits.record.discountInvalid')),
    auctionDate: z.string(),
    reason: isCorrection ? createRequiredTextRule(t('common.reasonRequired')) : z.string(),
  });

type AuctionSchema = ReturnType<typeof createAuctionSchema>;
export type ValidAuctionForm = z.output<AuctionSchema>;

export function getMonthNumber({ chit, auction }: AuctionContext): number {
  return auction?.monthNumber ?? chit.auctionCount + 1;
}

/** The tickets that have not won, and that of the auction under correction, whose winner outlasts a transfer. */
export function listEligibleTickets({ chit, auction }: AuctionContext): ChitTicketSummary[] {
  return chit.tickets
    .filter(ticket => ticket.wonMonthNumber === null || ticket.id === auction?.ticketId)
    .map(ticket =>
      ticket.id === auction?.ticketId
        ? { ...ticket, holderUserId: auction.winnerUserId, holderDisplayName: auction.winnerDisplayName }
        : ticket,
    );
}

/** The last auction has one eligible ticket, and its discount is the commission. */
export function getInitialValues(context: AuctionContext, today: CalendarDate): z.input<AuctionSchema> {
  const { chit, auction } = context;
  const isLast = getMonthNumber(context) === chit.ticketCount;
  const discountPaise = isLast ? chit.preview.commissionPaise : auction?.discountPaise;
  return {
    ticketId: (isLast ? listEligibleTickets(context)[0]?.id : auction?.ticketId) ?? '',
    discountPaise: discountPaise === 0 ? '0' : toAmountText(discountPaise),
    auctionDate: auction?.auctionDate ?? today,
    reason: '',
  };
}
