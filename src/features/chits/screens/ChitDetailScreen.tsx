import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChitDetail } from '../../../api';
import type { ScreenProps } from '../../../lib/routes';
import { useActiveMembership } from '../../../session';
import { type Action, Button, Header, QueryView, Screen, SegmentedControl, useFormat } from '../../../ui';
import { getChitQuery } from '../api';
import { AuctionList } from '../components/AuctionList';
import { ChitHeadline, ChitOverview } from '../components/ChitOverview';
import { DraftMenu } from '../components/DraftMenu';
import { TicketList } from '../components/TicketList';
import { FinishDialog, StartDialog } from '../components/lifecycleDialogs';
import { usePayTicket } from '../usePayTicket';

const TAB_COMPONENTS = { overview: ChitOverview, tickets: TicketList, auctions: AuctionList };
const DIALOG_COMPONENTS = { start: StartDialog, finish: FinishDialog };

type TabName = keyof typeof TAB_COMPONENTS;
type DialogName = keyof typeof DIALOG_COMPONENTS;

export function ChitDetailScreen({ route: { params } }: ScreenProps<'ChitDetail'>): ReactElement {
  const { t } = useTranslation();
  const { orgId, isAdmin } = useActiveMembership();
  const query = useQuery(getChitQuery(orgId, params.chitId));
  const [tabName, setTabName] = useState<TabName>('overview');
  const [dialogName, setDialogName] = useState<DialogName | null>(null);
  const action = usePrimaryAction(query.data, setDialogName);
  const tabNames: TabName[] = isAdmin ? ['overview', 'tickets', 'auctions'] : ['overview', 'auctions'];
  const Tab = TAB_COMPONENTS[tabName];
  const LifecycleDialog = dialogName && DIALOG_COMPONENTS[dialogName];
  return (
    <Screen
      header={
        <Header
          title={query.data?.name ?? t('chits.detail.title')}
          trailing={query.data?.status === 'draft' && <DraftMenu chit={query.data} />}
        />
      }
      footer={action && <Button {...action} />}
    >
      <QueryView query={query}>
        {chit => (
          <>
            <ChitHeadline chit={chit} />
            <SegmentedControl
              label={t('chits.detail.title')}
              choices={tabNames.map(value => ({ value, label: t(`chits.tab.${value}`) }))}
              value={tabName}
              onChange={setTabName}
            />
            <Tab chit={chit} />
            {LifecycleDialog && <LifecycleDialog chit={chit} onClose={() => setDialogName(null)} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

/** An admin's next step in the chit's lifecycle, or a subscriber's payment for their first ticket with open dues. */
function usePrimaryAction(chit: ChitDetail | undefined, openDialog: (name: DialogName) => void): Action | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const { isAdmin } = useActiveMembership();
  const payTicket = usePayTicket();
  if (!chit) {
    return null;
  }
  if (!isAdmin) {
    const ticket = chit.tickets.find(({ openPaise }) => openPaise > 0);
    return ticket
      ? {
          label: t('chits.ticket.pay', { amount: formatMoney(ticket.openPaise), number: ticket.number }),
          onPress: () => payTicket(ticket),
        }
      : null;
  }
  if (chit.status === 'draft') {
    return chit.assignedTicketCount < chit.ticketCount
      ? { label: t('chits.assign.open'), onPress: () => navigation.navigate('ChitAssignment', { chit }) }
      : { label: t('chits.start.open'), onPress: () => openDialog('start') };
  }
  if (chit.auctionCount < chit.ticketCount) {
    return {
      label: t('chits.record.open', { month: chit.auctionCount + 1 }),
      onPress: () => navigation.navigate('ChitAuctionForm', { chit }),
    };
  }
  return chit.canFinish ? { label: t('chits.finish.open'), onPress: () => openDialog('finish') } : null;
}
