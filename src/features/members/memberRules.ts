import type { DirectoryEntry, MemberDetail, MemberSummary } from '../../api';
import type { Transition } from './api';

/** A list row, with the detail's fields once they are loaded. */
export type Member = MemberSummary & Partial<MemberDetail>;

export function hasJoined({ status }: DirectoryEntry): boolean {
  return status === 'active' || status === 'deactivated';
}

/** The changes of role and status that apply to `member`. The server checks the plan limit and the last admin. */
export function listTransitions(member: DirectoryEntry): Transition[] {
  if (!hasJoined(member)) {
    return [];
  }
  const statusTransition = member.status === 'active' ? 'deactivate' : 'reactivate';
  if (member.role === 'admin') {
    return ['demote', statusTransition];
  }
  return member.status === 'active' && member.hasLogin ? ['promote', statusTransition] : [statusTransition];
}

/** The applicants whose phone is also that of a member without a login. */
export function findLinkableApplicants(applicants: MemberSummary[], members: MemberSummary[]): MemberSummary[] {
  const phones = new Set(members.filter(member => !member.hasLogin && member.phone).map(member => member.phone));
  return applicants.filter(applicant => phones.has(applicant.phone));
}
