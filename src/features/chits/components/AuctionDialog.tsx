import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveMembership } from '../../../session';
import { Dialog, PreviewView, useFormat } from '../../../ui';
import { getAuctionPreviewQuery } from '../api';
import { type AuctionContext, getMonthNumber, listEligibleTickets, type ValidAuctionForm } from '../form/auctionForm';

interface AuctionDialogProps {
  context: AuctionContext;
  form: ValidAuctionForm;
  onConfirm(): void;
  onClose(): void;
}

/** Confirms only once the preview of `form` has loaded, so that the dialog names the prize that will be owed. */
export function AuctionDialog({ context, form, ...props }: AuctionDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { chit, auction } = context;
  const bid = { monthNumber: getMonthNumber(context), discountPaise: form.discountPaise };
  const query = useQuery(getAuctionPreviewQuery(useActiveMembership().orgId, chit.id, bid));
  const ticket = listEligibleTickets(context).find(({ id }) => id === form.ticketId);
  const confirmLabel = t(auction ? 'chits.correct.confirm' : 'chits.record.confirm');
  if (!query.data) {
    return (
      <Dialog
        {...props}
        isConfirmDisabled
        title={t('chits.auction.header', { month: bid.monthNumber })}
        confirmLabel={confirmLabel}
      >
        <PreviewView query={query}>{() => null}</PreviewView>
      </Dialog>
    );
  }
  const { prizePaise, nextInstallmentPaise } = query.data;
  const sentences = [
    auction && t('chits.correct.message'),
    t('chits.record.prizeMessage', { number: ticket?.number, discount: formatMoney(form.discountPaise) }),
    nextInstallmentPaise !== null &&
      t('chits.record.installmentMessage', { amount: formatMoney(nextInstallmentPaise) }),
  ];
  return (
    <Dialog
      {...props}
      title={t('chits.record.title', { name: ticket?.holderDisplayName, amount: formatMoney(prizePaise) })}
      message={sentences.filter(Boolean).join(' ')}
      confirmLabel={confirmLabel}
    />
  );
}
