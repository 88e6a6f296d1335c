import { useInfiniteQuery } from '@tanstack/react-query';
import { useActiveMembership } from '../../session';
import { useFormat } from '../../ui';
import { getLoansReportQuery } from './api';

/** False for a member, who cannot read the loans report. */
export function useHasLoans(): boolean {
  const { orgId, isAdmin } = useActiveMembership();
  const { data } = useInfiniteQuery({ ...getLoansReportQuery(orgId, useFormat().getToday()), enabled: isAdmin });
  return isAdmin && Boolean(data?.pages[0]?.hasLoans);
}
