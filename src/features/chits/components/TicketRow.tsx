import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChitTicketSummary } from '../../../api';
import { useActiveMembership } from '../../../session';
import { IconTile, ItemRow, useFormat } from '../../../ui';
import { MemberAvatar, useDirectory } from '../../organizations';
import { getPaymentPill } from '../describeChit';

/** A ticket of a draft has no installments, and does not open. */
export function TicketRow({ ticket, isDraft }: { ticket: ChitTicketSummary; isDraft: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const { isAdmin } = useActiveMembership();
  const { holderDisplayName: name, wonMonthNumber, openPaise } = ticket;
  const photo = useDirectory({ isCacheOnly: true }).get(ticket.holderUserId)?.photo;
  const numberText = t('chits.ticketNumber', { number: ticket.number });
  const wonText = wonMonthNumber && t('chits.ticket.won', { month: wonMonthNumber });
  const identityProps = isAdmin
    ? {
        title: name,
        subtitle: [numberText, wonText].filter(Boolean).join(' · '),
        leading: <MemberAvatar name={name} photo={photo} />,
      }
    : {
        title: numberText,
        subtitle: wonText || t('chits.ticket.notWon'),
        leading: <IconTile name={wonText ? 'trophy-outline' : 'ticket-outline'} />,
      };
  return isDraft ? (
    <ItemRow {...identityProps} />
  ) : (
    <ItemRow
      {...identityProps}
      amount={openPaise > 0 ? formatMoney(openPaise) : undefined}
      status={getPaymentPill(t, ticket)}
      onPress={() => navigation.navigate('ChitTicket', { ticketId: ticket.id })}
    />
  );
}
