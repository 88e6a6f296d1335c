import { sortMemberships } from './sortMemberships';

function createMembership(orgId, { parentOrgId = null, role = 'member', status = 'active' } = {}) {
  return { orgId, role, status, organization: { parentOrgId } };
}

function listRows(memberships, isAdminFirst = false) {
  return sortMemberships(memberships, isAdminFirst).map(
    ({ membership, isNested }) => `${isNested ? '> ' : ''}${membership.orgId}`,
  );
}

test('a branch follows its parent', () => {
  const memberships = [createMembership('a', { parentOrgId: 'b' }), createMembership('b'), createMembership('c')];
  expect(listRows(memberships)).toEqual(['b', '> a', 'c']);
});

test('a branch whose parent is not listed stands alone', () => {
  expect(listRows([createMembership('a', { parentOrgId: 'other' })])).toEqual(['a']);
});

test('active admin memberships come first only when isAdminFirst is set', () => {
  const memberships = [
    createMembership('a'),
    createMembership('b', { role: 'admin', status: 'deactivated' }),
    createMembership('c', { role: 'admin' }),
  ];
  expect(listRows(memberships, true)).toEqual(['c', 'a', 'b']);
  expect(listRows(memberships, false)).toEqual(['a', 'b', 'c']);
});
