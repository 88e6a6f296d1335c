import { useActiveMembership } from '../../session';

/** Selects between the texts "You owe" and, for an admin who views another member, "Owes". */
export function usePerspective(userId: string): 'own' | 'other' {
  return useActiveMembership().userId === userId ? 'own' : 'other';
}
