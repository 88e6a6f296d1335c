import { queryOptions } from '@tanstack/react-query';
import { getDashboard, readData } from '../../api';
import { CONTRACT_RESOURCES, SAVINGS_RESOURCES } from '../dues';

export const getDashboardQuery = (orgId: string) =>
  queryOptions({
    queryKey: [orgId, 'dashboard'],
    queryFn: () => readData(getDashboard({ path: { orgId } })),
    meta: { resources: [...SAVINGS_RESOURCES, ...CONTRACT_RESOURCES, 'event'] },
  });
