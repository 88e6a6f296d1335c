import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import {
  addMember,
  approveMember,
  approveMembers,
  deactivateMember,
  demoteMember,
  getMember,
  listMembers,
  type MemberCreate,
  type MembershipStatus,
  type MemberUpdate,
  promoteMember,
  reactivateMember,
  readData,
  rejectMember,
  unlinkMember,
  updateMember,
} from '../../api';
import { useActiveMembership } from '../../session';
import { cursorPaging, type Resource, useOnlineAction } from '../../sync';

// The server's maximum, so that most groups are cached whole by one request.
const PAGE_SIZE = 200;
export const MAX_APPROVAL_COUNT = 200;

const MEMBER_RESOURCES: Resource[] = ['membership', 'profile', 'payment', 'due'];
// A link or an unlink changes the `userId` in these records, and an edit changes the name in them.
const IDENTITY_RESOURCES: Resource[] = [...MEMBER_RESOURCES, 'event'];

const TRANSITION_REQUESTS = {
  deactivate: deactivateMember,
  reactivate: reactivateMember,
  promote: promoteMember,
  demote: demoteMember,
};

export type Transition = keyof typeof TRANSITION_REQUESTS;

export interface MemberFilter {
  status?: MembershipStatus;
  search?: string;
}

export const getMembersQuery = (orgId: string, filter: MemberFilter = {}) =>
  infiniteQueryOptions({
    ...cursorPaging,
    queryKey: [orgId, 'members', filter],
    queryFn: ({ pageParam }) =>
      readData(listMembers({ path: { orgId }, query: { ...filter, limit: PAGE_SIZE, cursor: pageParam } })),
    meta: { resources: MEMBER_RESOURCES, isTransient: Boolean(filter.search) },
  });

export const getMemberQuery = (orgId: string, userId: string) =>
  queryOptions({
    queryKey: [orgId, 'member', userId],
    queryFn: () => readData(getMember({ path: { orgId, userId } })),
    meta: { resources: MEMBER_RESOURCES },
  });

export function useAddMember() {
  const { orgId } = useActiveMembership();
  return useOnlineAction(['membership'], (body: MemberCreate) => readData(addMember({ path: { orgId }, body })));
}

export function useUpdateMember(userId: string) {
  const { orgId } = useActiveMembership();
  return useOnlineAction(IDENTITY_RESOURCES, (body: MemberUpdate) =>
    readData(updateMember({ path: { orgId, userId }, body })),
  );
}

export function useApproveMember(userId: string, linkToUserId: string | null) {
  const { orgId } = useActiveMembership();
  return useOnlineAction(linkToUserId ? IDENTITY_RESOURCES : ['membership'], (_input: void) =>
    approveMember({ path: { orgId, userId }, body: { linkToUserId } }),
  );
}

export function useApproveMembers() {
  const { orgId } = useActiveMembership();
  return useOnlineAction(['membership'], (userIds: string[]) => approveMembers({ path: { orgId }, body: { userIds } }));
}

export function useRejectMember(userId: string) {
  const { orgId } = useActiveMembership();
  return useOnlineAction(['membership'], (reason: string) =>
    rejectMember({ path: { orgId, userId }, body: { reason } }),
  );
}

export function useMemberTransition(userId: string) {
  const { orgId } = useActiveMembership();
  return useOnlineAction(['membership'], (transition: Transition) =>
    TRANSITION_REQUESTS[transition]({ path: { orgId, userId } }),
  );
}

export function useUnlinkMember(userId: string) {
  const { orgId } = useActiveMembership();
  return useOnlineAction(IDENTITY_RESOURCES, (_input: void) => readData(unlinkMember({ path: { orgId, userId } })));
}
