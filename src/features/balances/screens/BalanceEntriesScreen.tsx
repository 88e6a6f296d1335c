import { useInfiniteQuery } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../lib/routes';
import { useActiveMembership } from '../../../session';
import { Header, PagedList, Screen, SegmentedControl, usePageItems } from '../../../ui';
import { DueRow, useDues } from '../../dues';
import { useDirectory } from '../../organizations';
import { getPaymentsQuery, PaymentRow, useWithPendingPayments } from '../../payments';
import { CounterpartySummary } from '../components/CounterpartySummary';

const VIEWS = ['open', 'closed', 'payments'] as const;

export function BalanceEntriesScreen({ route: { params } }: ScreenProps<'BalanceEntries'>): ReactElement {
  const { t } = useTranslation();
  const { organization } = useActiveMembership();
  const directory = useDirectory();
  const [view, setView] = useState<(typeof VIEWS)[number]>('open');
  const { userId, counterpartyUserId } = params;
  const filter = { memberUserId: userId, counterparty: counterpartyUserId ?? 'organization' };
  const header = (
    <>
      <CounterpartySummary {...params} />
      <SegmentedControl
        label={t('balances.viewLabel')}
        choices={VIEWS.map(value => ({ value, label: t(`balances.entries.${value}`) }))}
        value={view}
        onChange={setView}
      />
    </>
  );
  return (
    <Screen
      header={<Header title={counterpartyUserId ? directory.get(counterpartyUserId)?.name : organization.name} />}
    >
      {view === 'payments' ? (
        <PaymentEntries filter={filter} header={header} />
      ) : (
        <DueEntries filter={filter} header={header} state={view} />
      )}
    </Screen>
  );
}

interface EntriesProps {
  filter: { memberUserId: string; counterparty: string };
  header: ReactNode;
}

function DueEntries({ filter, header, state }: EntriesProps & { state: 'open' | 'closed' }): ReactElement {
  const { t } = useTranslation();
  const list = useDues({ ...filter, state });
  return (
    <PagedList
      {...list}
      getKey={due => due.id}
      renderItem={due => <DueRow due={due} ownerUserId={filter.memberUserId} />}
      header={header}
      empty={{
        icon: 'clipboard-check-outline',
        title: t(`dues.emptyTitle.${state}`),
        message: t(`balances.entries.empty.${state}`),
      }}
    />
  );
}

function PaymentEntries({ filter, header }: EntriesProps): ReactElement {
  const { t } = useTranslation();
  const query = useInfiniteQuery(getPaymentsQuery(useActiveMembership().orgId, filter));
  const payments = useWithPendingPayments(usePageItems(query.data)).filter(({ payerUserId, payeeUserId }) =>
    [payerUserId, payeeUserId].every(party =>
      [filter.memberUserId, filter.counterparty].includes(party ?? 'organization'),
    ),
  );
  return (
    <PagedList
      query={query}
      items={payments}
      getKey={payment => payment.id}
      renderItem={payment => <PaymentRow payment={payment} ownerUserId={filter.memberUserId} />}
      header={header}
      empty={{
        icon: 'receipt-text-outline',
        title: t('balances.entries.noPayments'),
        message: t('balances.entries.empty.payments'),
      }}
    />
  );
}
