import { create } from 'zustand';

/** By event id, the members whose attendance mark from this phone lost to a newer one. */
export const useSupersededMarks = create<Record<string, string[] | undefined>>(() => ({}));

export function setSupersededMarks(eventId: string, userIds: string[]): void {
  useSupersededMarks.setState({ [eventId]: userIds });
}
