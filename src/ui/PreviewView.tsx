import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppError } from '../lib/AppError';
import { useIsConnected } from '../lib/useIsConnected';
import { ErrorNotice, Notice } from './Notice';
import type { QueryState } from './QueryView';
import { Skeleton } from './states';

interface PreviewViewProps<Data> {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}

/** The offline, error and loading states of a server preview. It never shows a stale result. */
export function PreviewView<Data>({ query, children }: PreviewViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (!useIsConnected()) {
    return <Notice tone="info" icon="cloud-off-outline" message={t('errors.online_only')} />;
  }
  if (query.error) {
    const isRefused = query.error instanceof AppError && !query.error.isTransient;
    const action = isRefused ? undefined : { label: t('common.retry'), onPress: query.refetch };
    return <ErrorNotice error={query.error} action={action} />;
  }
  return query.data === undefined ? <Skeleton rowCount={2} /> : children(query.data);
}
