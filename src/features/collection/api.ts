import { queryOptions } from '@tanstack/react-query';
import { getCollectionSheet, readData } from '../../api';
import { LEDGER_RESOURCES } from '../dues';

export const getCollectionSheetQuery = (orgId: string) =>
  queryOptions({
    queryKey: [orgId, 'collectionSheet'],
    queryFn: async () => (await readData(getCollectionSheet({ path: { orgId } }))).items,
    meta: { resources: LEDGER_RESOURCES },
  });
