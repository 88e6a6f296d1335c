import { queryOptions } from '@tanstack/react-query';
import { getDashboard, readData } from '../../api';

export const getDashboardQuery = (orgId: string) =>
  queryOptions({
    queryKey: [orgId, 'dashboard'],
    queryFn: () => readData(getDashboard({ path: { orgId } })),
    meta: { resources: ['payment', 'due', 'membership', 'event'] },
  });
