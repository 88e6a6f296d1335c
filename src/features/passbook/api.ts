import { infiniteQueryOptions } from '@tanstack/react-query';
import { getPassbook, readData } from '../../api';
import type { DateRange } from '../../lib/periods';
import { cursorPaging } from '../../sync';
import { LEDGER_RESOURCES } from '../dues';

export interface PassbookFilter extends DateRange {
  memberUserId: string;
}

export const getPassbookQuery = (orgId: string, filter: PassbookFilter) =>
  infiniteQueryOptions({
    ...cursorPaging,
    queryKey: [orgId, 'passbook', filter],
    queryFn: ({ pageParam }) => readData(getPassbook({ path: { orgId }, query: { ...filter, cursor: pageParam } })),
    meta: { resources: [...LEDGER_RESOURCES, 'cash_entry', 'loan'] },
  });
