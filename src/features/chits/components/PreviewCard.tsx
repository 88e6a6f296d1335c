import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsConnected } from '../../../lib/useIsConnected';
import { Card, ErrorNotice, Notice, Skeleton } from '../../../ui';

interface PreviewCardProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** A server preview in every state. Renders nothing while `query` is disabled. */
export function PreviewCard<Data>({ query, children }: PreviewCardProps<Data>): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsConnected()) {
    return <Notice tone="info" icon="cloud-off-outline" message={t('errors.online_only')} />;
  }
  if (query.error) {
    return <ErrorNotice error={query.error} action={{ label: t('common.retry'), onPress: query.refetch }} />;
  }
  if (query.data === undefined) {
    return query.isFetching ? <Skeleton rowCount={2} /> : null;
  }
  return <Card $gap="md">{children(query.data)}</Card>;
}
