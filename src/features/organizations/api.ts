import { queryOptions } from '@tanstack/react-query';
import { getDirectory, getOrganization, listOwnMemberships, readData } from '../../api';
import { MEMBERSHIPS_KEY } from '../../sync';

export const membershipsQuery = queryOptions({
  queryKey: MEMBERSHIPS_KEY,
  queryFn: async () => (await readData(listOwnMemberships())).items,
  meta: { resources: ['membership', 'organization'] },
});

export const getOrganizationQuery = (orgId: string) =>
  queryOptions({
    queryKey: [orgId, 'organization'],
    queryFn: () => readData(getOrganization({ path: { orgId } })),
    meta: { resources: ['organization'] },
  });

export const getDirectoryQuery = (orgId: string) =>
  queryOptions({
    queryKey: [orgId, 'directory'],
    queryFn: async () => (await readData(getDirectory({ path: { orgId } }))).items,
    meta: { resources: ['membership', 'profile'] },
  });
