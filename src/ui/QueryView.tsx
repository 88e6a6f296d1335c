import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../lib/AppError';
import { useIsConnected } from '../lib/useIsConnected';
import { Notice } from './Notice';
import { ScrollContent } from './Screen';
import { EmptyState, Skeleton } from './states';
import { useErrorText } from './useErrorText';
import { useFormat } from './useFormat';

export interface QueryState<Data = unknown> extends Pick<UseQueryResult<Data>, 'error' | 'dataUpdatedAt'> {
  data: Data | undefined;
  refetch(): Promise<unknown>;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}

/** A scrolling screen body with every state of `query`: loading, error, offline and pull to refresh. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactElement {
  return (
    <ScrollContent onRefresh={query.refetch}>
      <StaleDataNotice query={query} />
      {query.data === undefined ? <MissingData query={query} /> : children(query.data)}
    </ScrollContent>
  );
}

/** What to show for a query that has no data. */
export function MissingData({
  query,
  skeletonRowCount,
}: {
  query: QueryState;
  skeletonRowCount?: number;
}): ReactElement {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  if (!useIsConnected()) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="info"
        title={t('common.offlineTitle')}
        message={t('common.notCached')}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.loadFailed')}
        message={getErrorText(query.error)}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    );
  }
  return <Skeleton rowCount={skeletonRowCount} />;
}

/** Gives the age of cached data that could not be refreshed. */
export function StaleDataNotice({ query }: { query: QueryState }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const isOffline = !useIsConnected() || getErrorCode(query.error) === 'network';
  if (query.data === undefined || !query.dataUpdatedAt || !(isOffline || query.error)) {
    return null;
  }
  const time = formatDateTime(new Date(query.dataUpdatedAt));
  return isOffline ? (
    <Notice tone="info" icon="cloud-off-outline" message={t('common.offlineSince', { time })} />
  ) : (
    <Notice
      tone="warning"
      message={t('common.refreshFailed', { time })}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}
