import { resolveDestination } from './resolveDestination';

const admin = { orgId: 'a', role: 'admin', status: 'active' } as const;
const member = { orgId: 'b', role: 'member', status: 'active' } as const;
const deactivatedAdmin = { orgId: 'c', role: 'admin', status: 'deactivated' } as const;

test.each([
  [admin, 'operator'],
  [member, 'admins'],
  [deactivatedAdmin, 'admins'],
])('the default recipient for %j is %s', (membership, recipient) => {
  const destination = resolveDestination([admin, member, deactivatedAdmin], { orgId: membership.orgId });
  expect(destination).toEqual({ recipient, membership });
});

test('an explicit recipient overrides the default', () => {
  expect(resolveDestination([member], { recipient: 'operator', orgId: 'b' }).recipient).toBe('operator');
});

test('without a membership the recipient is the operator', () => {
  expect(resolveDestination([], { recipient: 'admins', orgId: 'b' }).recipient).toBe('operator');
});
