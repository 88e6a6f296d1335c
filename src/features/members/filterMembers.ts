import type { MemberSummary } from '../../api';
import { toAsciiDigits } from '../../lib/typedAmount';
import type { MemberFilter } from './api';

const MIN_PHONE_DIGIT_COUNT = 4;

/** Applies the server's list filter to cached rows. */
export function filterMembers(members: MemberSummary[], { status, search = '' }: MemberFilter): MemberSummary[] {
  const namePart = search.toLowerCase();
  const digits = toAsciiDigits(search).replace(/[\s#+()-]/g, '');
  const number = /^\d{1,15}$/.test(digits) ? Number(digits) : null;
  // The conversion to a number drops a trunk prefix of 0.
  const phonePart =
    number !== null && digits.length >= MIN_PHONE_DIGIT_COUNT && String(number).padStart(MIN_PHONE_DIGIT_COUNT, '0');
  return members.filter(
    member =>
      (!status || member.status === status) &&
      (member.name.toLowerCase().includes(namePart) ||
        (number !== null && member.memberNumber === number) ||
        (phonePart && member.phone?.includes(phonePart))),
  );
}
