import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveMembership } from '../../../session';
import { Header, PagedList, ProgressBar, Screen, SummaryCard, usePageItems } from '../../../ui';
import { getParticipationQuery } from '../api';
import { ParticipationRow } from '../components/ParticipationRow';

export function ParticipationScreen(): ReactElement {
  const { t } = useTranslation();
  const { orgId, userId } = useActiveMembership();
  const query = useInfiniteQuery(getParticipationQuery(orgId, userId));
  const { attendedCount = 0, markedCount = 0 } = query.data?.pages[0] ?? {};
  return (
    <Screen header={<Header title={t('events.participation.title')} />}>
      <PagedList
        query={query}
        items={usePageItems(query.data)}
        getKey={entry => entry.eventId}
        renderItem={entry => <ParticipationRow entry={entry} />}
        header={
          markedCount > 0 && (
            <SummaryCard
              label={t('events.participation.label')}
              amount={t('events.participation.ratio', { attended: attendedCount, total: markedCount })}
              caption={t('events.participation.caption')}
            >
              <ProgressBar isOnBrand fraction={attendedCount / markedCount} />
            </SummaryCard>
          )
        }
        empty={{
          icon: 'account-check-outline',
          title: t('events.participation.emptyTitle'),
          message: t('events.participation.emptyMessage'),
        }}
      />
    </Screen>
  );
}
