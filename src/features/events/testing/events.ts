export const TIME_ZONE = 'Asia/Kolkata';

/** A scheduled meeting on 11 January 2027, from 5 to 6 pm in `TIME_ZONE`. */
export function buildEvent(fields = {}) {
  return {
    id: 'meeting',
    title: 'Monthly meeting',
    description: null,
    place: null,
    startsAt: '2027-01-11T11:30:00.000Z',
    endsAt: '2027-01-11T12:30:00.000Z',
    status: 'scheduled',
    createdBy: 'asha',
    createdByName: 'Asha',
    decidedBy: null,
    reason: null,
    updatedAt: '2027-01-01T00:00:00.000Z',
    goingCount: 0,
    goingNames: [],
    attendedCount: 0,
    joined: false,
    attended: null,
    ...fields,
  };
}
