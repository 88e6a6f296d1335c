import { useInfiniteQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveMembership } from '../../../session';
import { ChipGroup, Header, PagedList, Screen, useFormat, usePageItems } from '../../../ui';
import { getActivityQuery } from '../api';
import { ActivityRow } from '../components/ActivityRow';

const RESOURCES = [
  'payment',
  'due',
  'schedule',
  'cash_entry',
  'loan',
  'chit',
  'membership',
  'event',
  'organization',
] as const;

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const [resource, setResource] = useState<string | null>(null);
  const query = useInfiniteQuery(getActivityQuery(useActiveMembership().orgId, resource));
  const entries = usePageItems(query.data);
  return (
    <Screen header={<Header title={t('history.activityTitle')} />}>
      <PagedList
        query={query}
        items={entries}
        getKey={entry => String(entry.id)}
        getSectionTitle={entry => formatDay(entry.createdAt)}
        renderItem={entry => <ActivityRow entry={entry} />}
        header={
          <ChipGroup
            label={t('history.typeLabel')}
            choices={[
              { value: null, label: t('common.all') },
              ...RESOURCES.map(value => ({ value, label: t(`history.resource.${value}`) })),
            ]}
            value={resource}
            onChange={setResource}
          />
        }
        empty={{
          icon: 'timeline-text-outline',
          title: t('history.activityEmptyTitle'),
          message: t('history.activityEmptyMessage'),
          action: resource ? { label: t('history.showAll'), onPress: () => setResource(null) } : undefined,
        }}
      />
    </Screen>
  );
}
