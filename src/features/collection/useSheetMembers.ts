import { useQuery } from '@tanstack/react-query';
import groupBy from 'lodash/groupBy';
import { useMemo } from 'react';
import type { CollectionSheetRow } from '../../api';
import { useActiveMembership } from '../../session';
import { usePendingWrites } from '../../sync';
import { getContractsQuery } from '../dues';
import { createPaymentOperation } from '../payments';
import { getCollectionSheetQuery } from './api';
import { addQueuedPayments } from './coverage';

/** The active members. Payments that are still on this phone count as submitted. */
export function useSheetMembers() {
  const { orgId } = useActiveMembership();
  const query = useQuery(getCollectionSheetQuery(orgId));
  const { data: contracts } = useQuery(getContractsQuery(orgId));
  const pendingItems = usePendingWrites(createPaymentOperation, orgId);
  const members: CollectionSheetRow[] = useMemo(() => {
    const payments = pendingItems
      .filter(item => !item.isFailed && item.payload.body.direction === 'to_org')
      .map(({ userId, payload: { body } }) => ({ ...body, memberUserId: body.memberUserId ?? userId }));
    const paymentsByMember = groupBy(payments, payment => payment.memberUserId);
    return (query.data ?? []).map(member =>
      addQueuedPayments(member, paymentsByMember[member.userId] ?? [], contracts ?? []),
    );
  }, [query.data, pendingItems, contracts]);
  return { query, members };
}
