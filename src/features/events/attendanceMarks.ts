import type { AttendanceUpdate } from '../../api';

type MarksByUserId = Map<string, boolean | null>;

/**
 * The marks to send. Other members are omitted, so that two admins can mark different members. So is a mark that was
 * set and cleared again, because its null would overwrite another admin's mark that `savedMarks` lacks.
 */
export function listChangedMarks(enteredMarks: MarksByUserId, savedMarks: MarksByUserId): AttendanceUpdate['marks'] {
  return [...enteredMarks]
    .filter(([userId, attended]) => attended !== null || (savedMarks.get(userId) ?? null) !== null)
    .map(([userId, attended]) => ({ userId, attended }));
}
