import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChitDetail } from '../../../api';
import { useActiveMembership } from '../../../session';
import { Card, FigureRow, Notice, ProgressBar, RowGroup, Section, SummaryCard, Text, useFormat } from '../../../ui';
import { UnverifiedNotice } from '../../payments';
import { getProgress } from '../describeChit';
import { PrizeCard } from './PrizeCard';
import { TicketRow } from './TicketRow';
import { TermsCard } from './figures';

export function ChitHeadline({ chit }: { chit: ChitDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { isAdmin } = useActiveMembership();
  const progress = getProgress(t, chit);
  const figures = [
    { label: t(isAdmin ? 'chits.detail.collected' : 'chits.detail.youPaid'), value: formatMoney(chit.paidPaise) },
    { label: t('chits.detail.dividends'), value: formatMoney(chit.dividendPaise) },
  ];
  return (
    <SummaryCard
      label={`${t('chits.gross')} · ${t(`chits.status.${chit.status}`)}`}
      amount={formatMoney(chit.grossPaise)}
      caption={progress.text}
      figures={chit.status === 'draft' ? undefined : figures}
    >
      <ProgressBar isOnBrand fraction={progress.fraction} />
    </SummaryCard>
  );
}

export function ChitOverview({ chit }: { chit: ChitDetail }): ReactElement {
  const { t } = useTranslation();
  const { isAdmin, userId } = useActiveMembership();
  const isAssigned = chit.assignedTicketCount === chit.ticketCount;
  const isAwaitingPayments = chit.status === 'running' && chit.auctionCount === chit.ticketCount && !chit.canFinish;
  return (
    <>
      {chit.status === 'draft' && (
        <Notice tone="info" message={t(isAssigned ? 'chits.detail.readyMessage' : 'chits.detail.draftMessage')} />
      )}
      {isAdmin && isAwaitingPayments && <Notice tone="info" message={t('chits.finish.blocked')} />}
      {!isAdmin && chit.openPaise > 0 && <UnverifiedNotice direction="to_org" memberUserId={userId} />}
      {chit.auctions.map(auction => (
        <PrizeCard key={auction.id} auction={auction} />
      ))}
      {chit.status === 'running' && <MonthCollection chit={chit} />}
      {!isAdmin && (
        <Section title={t('chits.detail.ownTickets')}>
          <RowGroup>
            {chit.tickets.map(ticket => (
              <TicketRow key={ticket.id} ticket={ticket} isDraft={false} />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title={t('chits.terms.title')}>
        <TermsCard preview={chit.preview} chit={chit} />
      </Section>
    </>
  );
}

function MonthCollection({ chit }: { chit: ChitDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatShortDate } = useFormat();
  const { isAdmin } = useActiveMembership();
  const { openPaise, overduePaise, tickets } = chit;
  const paidCount = tickets.filter(ticket => ticket.openPaise === 0).length;
  return (
    <Section
      title={t('chits.detail.installmentDue', { date: formatShortDate(chit.installmentDueDate) })}
      action={
        isAdmin && openPaise > 0
          ? { label: t('home.action.collect'), onPress: () => navigation.navigate('Collection') }
          : null
      }
    >
      <Card $gap="md">
        <FigureRow
          figures={[
            { label: t('chits.detail.perTicket'), value: formatMoney(chit.installmentPaise) },
            { label: t(isAdmin ? 'chits.detail.toCollect' : 'chits.detail.toPay'), value: formatMoney(openPaise) },
            {
              label: t('chits.payment.overdue'),
              value: formatMoney(overduePaise),
              color: overduePaise > 0 ? 'danger' : undefined,
            },
          ]}
        />
        {isAdmin && (
          <>
            <ProgressBar fraction={paidCount / tickets.length} />
            <Text variant="secondary" color="secondaryText">
              {t('chits.detail.paidProgress', { done: paidCount, total: tickets.length })}
            </Text>
          </>
        )}
      </Card>
    </Section>
  );
}
