import { sortMemberships } from './sortMemberships';

function buildMembership(orgId, { parentOrgId = null, role = 'member', status = 'active' } = {}) {
  return { orgId, role, status, organization: { parentOrgId } };
}

function listRows(memberships, isAdminFirst = false) {
  return sortMemberships(memberships, isAdminFirst).map(
    ({ membership, isNested }) => `${isNested ? '> ' : ''}${membership.orgId}`,
  );
}

test('a branch follows its parent', () => {
  const memberships = [buildMembership('a', { parentOrgId: 'b' }), buildMembership('b'), buildMembership('c')];
  expect(listRows(memberships)).toEqual(['b', '> a', 'c']);
});

test('a branch whose parent is not listed is not nested', () => {
  expect(listRows([buildMembership('a', { parentOrgId: 'other' })])).toEqual(['a']);
});

test('active admin memberships come first only when isAdminFirst is set', () => {
  const memberships = [
    buildMembership('a'),
    buildMembership('b', { role: 'admin', status: 'deactivated' }),
    buildMembership('c', { role: 'admin' }),
  ];
  expect(listRows(memberships, true)).toEqual(['c', 'a', 'b']);
  expect(listRows(memberships, false)).toEqual(['a', 'b', 'c']);
});
