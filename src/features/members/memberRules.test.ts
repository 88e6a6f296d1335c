import { findLinkableApplicants, listTransitions } from './memberRules';

test.each([
  ['active', 'member', true, ['promote', 'deactivate']],
  ['active', 'member', false, ['deactivate']],
  ['active', 'admin', true, ['demote', 'deactivate']],
  ['deactivated', 'member', true, ['reactivate']],
  ['deactivated', 'admin', true, ['demote', 'reactivate']],
  ['pending', 'member', true, []],
  ['rejected', 'member', true, []],
])('status %s, role %s and hasLogin %s allow %j', (status, role, hasLogin, expectedTransitions) => {
  expect(listTransitions({ status, role, hasLogin })).toEqual(expectedTransitions);
});

test('an applicant is linkable only by the phone of a member without a login', () => {
  const applicants = [{ phone: '+919800000001' }, { phone: '+919800000002' }, { phone: null }];
  const members = [
    { phone: '+919800000001', hasLogin: false },
    { phone: '+919800000002', hasLogin: true },
    { phone: null, hasLogin: false },
  ];

  expect(findLinkableApplicants(applicants, members)).toEqual([applicants[0]]);
});
