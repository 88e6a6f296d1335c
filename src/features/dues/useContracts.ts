import { useQuery } from '@tanstack/react-query';
import type { Contract } from '../../api';
import { useActiveMembership } from '../../session';
import { getContractsQuery } from './api';

/** The running loans and chit tickets of one member. Empty until they have loaded. */
export function useContracts(memberUserId: string): Contract[] {
  const { data = [] } = useQuery(getContractsQuery(useActiveMembership().orgId));
  return data.filter(contract => contract.memberUserId === memberUserId);
}
