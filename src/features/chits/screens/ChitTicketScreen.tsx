import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChitInstallment, ChitTicketDetail } from '../../../api';
import type { ScreenProps } from '../../../lib/routes';
import { useActiveMembership } from '../../../session';
import {
  Avatar,
  Button,
  Card,
  FigureRow,
  Header,
  ItemRow,
  Notice,
  QueryView,
  RowGroup,
  Screen,
  Section,
  useFormat,
} from '../../../ui';
import { UnverifiedNotice } from '../../payments';
import { getTicketQuery } from '../api';
import { PrizeCard } from '../components/PrizeCard';
import { getPaymentPill } from '../describeChit';
import { usePayTicket } from '../usePayTicket';

export function ChitTicketScreen({ route: { params } }: ScreenProps<'ChitTicket'>): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { orgId, userId } = useActiveMembership();
  const payTicket = usePayTicket();
  const query = useQuery(getTicketQuery(orgId, params.ticketId));
  const ticket = query.data;
  // For an admin, `openPaise` includes a former holder's due that a reversal has reopened.
  const footer = ticket && ticket.transferablePaise > 0 && (
    <Button
      label={t(`dues.detail.action.${ticket.holderUserId === userId ? 'pay' : 'record'}`, {
        amount: formatMoney(ticket.transferablePaise),
      })}
      onPress={() => payTicket({ ...ticket, openPaise: ticket.transferablePaise })}
    />
  );
  return (
    <Screen
      header={<Header title={ticket ? t('chits.ticketNumber', { number: ticket.number }) : t('chits.ticket.title')} />}
      footer={footer}
    >
      <QueryView query={query}>{data => <TicketContent ticket={data} />}</QueryView>
    </Screen>
  );
}

function TicketContent({ ticket }: { ticket: ChitTicketDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const { isAdmin, userId } = useActiveMembership();
  const { auction, advancePaise, holderDisplayName } = ticket;
  return (
    <>
      <RowGroup>
        <ItemRow
          title={holderDisplayName}
          subtitle={ticket.chitName}
          leading={<Avatar name={holderDisplayName} />}
          status={getPaymentPill(t, ticket)}
        />
      </RowGroup>
      <Card>
        <FigureRow
          figures={[
            { label: t('chits.ticket.paid'), value: formatMoney(ticket.paidPaise) },
            { label: t('chits.payment.open'), value: formatMoney(ticket.openPaise) },
            { label: t('chits.ticket.dividends'), value: formatMoney(ticket.dividendPaise) },
            auction
              ? { label: t('chits.ticket.won', { month: auction.monthNumber }), value: formatMoney(auction.prizePaise) }
              : { label: t('chits.auction.prize'), value: t('chits.ticket.notWon') },
          ]}
        />
      </Card>
      {ticket.holderUserId === userId && ticket.openPaise > 0 && (
        <UnverifiedNotice direction="to_org" memberUserId={userId} />
      )}
      {advancePaise > 0 && (
        <Notice tone="info" message={t('chits.ticket.advance', { amount: formatMoney(advancePaise) })} />
      )}
      {auction && <PrizeCard auction={auction} />}
      {isAdmin && ticket.chitStatus === 'running' && (
        <Button
          variant="tonal"
          icon="swap-horizontal"
          label={t('chits.transfer.open')}
          onPress={() => navigation.navigate('ChitTransfer', { ticket })}
        />
      )}
      {ticket.installments.length > 0 && (
        <Section title={t('chits.ticket.installments')}>
          <RowGroup>
            {ticket.installments.map(installment => (
              <InstallmentRow key={installment.dueId} installment={installment} holderUserId={ticket.holderUserId} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

interface InstallmentRowProps {
  installment: ChitInstallment;
  holderUserId: string;
}

function InstallmentRow({ installment, holderUserId }: InstallmentRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatDate, getToday } = useFormat();
  const { dueId, dueDate, openPaise, settledPaise, amountPaise } = installment;
  const isWaived = openPaise === 0 && settledPaise < amountPaise;
  const subtitleParts = [
    formatDate(dueDate),
    installment.debtorUserId !== holderUserId && installment.debtorDisplayName,
    settledPaise > 0 && settledPaise < amountPaise && t('chits.ticket.partPaid', { amount: formatMoney(settledPaise) }),
  ];
  return (
    <ItemRow
      title={t('chits.month', { month: installment.monthNumber })}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      amount={formatMoney(amountPaise)}
      status={
        isWaived
          ? { label: t('chits.payment.waived'), tone: 'neutral' }
          : getPaymentPill(t, { openPaise, overduePaise: dueDate < getToday() ? openPaise : 0 })
      }
      onPress={() => navigation.navigate('DueDetail', { dueId })}
    />
  );
}
