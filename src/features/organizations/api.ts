import { queryOptions, useQuery } from '@tanstack/react-query';
import {
  createOrganization,
  getDirectory,
  getOrganization,
  joinOrganization,
  listOwnMemberships,
  type OrganizationCreate,
  type OwnMembership,
  readData,
} from '../../api';
import { useSession } from '../../session';
import { MEMBERSHIPS_KEY, useOnlineAction } from '../../sync';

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

export function useCreateOrganization() {
  return useOnlineAction(['membership'], (body: OrganizationCreate) => readData(createOrganization({ body })));
}

export function useJoinOrganization() {
  return useOnlineAction(['membership'], (joinCode: string) => readData(joinOrganization({ body: { joinCode } })));
}
