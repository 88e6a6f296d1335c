import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import type { OwnMembership } from '../../api';

interface MembershipEntry {
  membership: OwnMembership;
  /** Whether it is a branch whose parent is listed above it. */
  isNested: boolean;
}

export function isActiveAdmin({ role, status }: OwnMembership): boolean {
  return role === 'admin' && status === 'active';
}

/** Lists each branch after its parent, and otherwise keeps the order. A parent and its branches move as one. */
export function sortMemberships(memberships: OwnMembership[], isAdminFirst: boolean): MembershipEntry[] {
  const branchesByParentId = groupBy(memberships, ({ organization }) => organization.parentOrgId);
  const orgIds = new Set<string | null>(memberships.map(({ orgId }) => orgId));
  const trees = memberships
    .filter(({ organization }) => !orgIds.has(organization.parentOrgId))
    .map(root => [root, ...(branchesByParentId[root.orgId] ?? [])]);
  return sortBy(trees, tree => isAdminFirst && !tree.some(isActiveAdmin)).flatMap(tree =>
    tree.map((membership, index) => ({ membership, isNested: index > 0 })),
  );
}
