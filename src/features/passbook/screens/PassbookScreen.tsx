import { useInfiniteQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Period } from '../../../lib/periods';
import type { ScreenProps } from '../../../lib/routes';
import { useActiveMembership } from '../../../session';
import {
  type EmptyStateProps,
  Header,
  PagedList,
  PeriodFilter,
  Screen,
  Text,
  useFormat,
  usePageItems,
} from '../../../ui';
import { useDirectory } from '../../organizations';
import { getPassbookQuery } from '../api';
import { PassbookRow } from '../components/PassbookRow';
import { PassbookTotals } from '../components/PassbookTotals';
import { ShareButton } from '../components/ShareButton';

export function PassbookScreen({ route }: ScreenProps<'Passbook'>): ReactElement {
  const { t } = useTranslation();
  const { orgId, userId } = useActiveMembership();
  const { formatMonth } = useFormat();
  const memberUserId = route.params?.userId ?? userId;
  const name = useDirectory().get(memberUserId)?.name;
  const [period, setPeriod] = useState<Period>({ name: 'all' });

  const filter = { memberUserId, from: period.from, to: period.to };
  const query = useInfiniteQuery(getPassbookQuery(orgId, filter));
  const lines = usePageItems(query.data);
  const summary = query.data?.pages[0]?.summary;

  const empty: EmptyStateProps =
    period.name === 'all'
      ? { icon: 'book-account-outline', title: t('passbook.emptyTitle'), message: t('passbook.emptyMessage') }
      : {
          icon: 'filter-outline',
          title: t('passbook.emptyPeriodTitle'),
          message: t('passbook.emptyPeriodMessage'),
          action: { label: t('history.showAll'), onPress: () => setPeriod({ name: 'all' }) },
        };

  return (
    <Screen
      header={
        <Header title={t('passbook.title')} trailing={summary && <ShareButton filter={filter} summary={summary} />} />
      }
    >
      <PagedList
        query={query}
        items={lines}
        getKey={({ recordId, occurredAt, isReversal }) => `${recordId}:${occurredAt}:${isReversal}`}
        getSectionTitle={line => formatMonth(line.occurredAt)}
        renderItem={line => <PassbookRow line={line} />}
        header={
          <>
            {memberUserId !== userId && <Text variant="section">{name}</Text>}
            <PeriodFilter period={period} onChange={setPeriod} />
            {summary && <PassbookTotals summary={summary} />}
          </>
        }
        empty={empty}
      />
    </Screen>
  );
}
