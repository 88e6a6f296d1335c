import { useInfiniteQuery } from '@tanstack/react-query';
import type { LoansReport } from '../../api';
import type { Period } from '../../lib/periods';
import { useActiveMembership } from '../../session';
import { useFormat } from '../../ui';
import { getLoansReportQuery } from './api';
import { getCutoff } from './reportDates';

/** The loans report at the end of `period`. Undefined for a member, and in a group that has no loans. */
export function useLoanPortfolio(period: Period): LoansReport | undefined {
  const { orgId, isAdmin } = useActiveMembership();
  const { date } = getCutoff(period, useFormat().getToday());
  const report = useInfiniteQuery({ ...getLoansReportQuery(orgId, date), enabled: isAdmin }).data?.pages[0];
  return isAdmin && report?.hasLoans ? report : undefined;
}
