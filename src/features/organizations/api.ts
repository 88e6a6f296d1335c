import { queryOptions, useQuery } from '@tanstack/react-query';
import { getDirectory, getOrganization, listOwnMemberships, type OwnMembership, readData } from '../../api';
import { useSession } from '../../session';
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

/** The membership of the group that the user opened, whatever its status. */
export function useSelectedMembership(): OwnMembership | undefined {
  const activeOrgId = useSession(state => state.activeOrgId);
  return useQuery(membershipsQuery).data?.find(({ orgId }) => orgId === activeOrgId);
}
