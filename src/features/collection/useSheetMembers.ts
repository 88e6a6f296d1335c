import { useQuery } from '@tanstack/react-query';
import sumBy from 'lodash/sumBy';
import { useMemo } from 'react';
import type { CollectionSheetRow } from '../../api';
import { useActiveMembership } from '../../session';
import { usePendingWrites } from '../../sync';
import { createPaymentOperation } from '../payments';
import { getCollectionSheetQuery } from './api';

/** The active members. Payments that are still on this phone count as submitted. */
export function useSheetMembers() {
  const { orgId } = useActiveMembership();
  const query = useQuery(getCollectionSheetQuery(orgId));
  const pendingItems = usePendingWrites(createPaymentOperation, orgId);
  const members: CollectionSheetRow[] = useMemo(() => {
    const pendingPayments = pendingItems
      .filter(item => !item.isFailed && item.payload.body.direction === 'to_org')
      .map(({ userId, payload: { body } }) => ({ userId: body.memberUserId ?? userId, amountPaise: body.amountPaise }));
    return (query.data ?? []).map(member => {
      const pendingPaise = sumBy(pendingPayments, ({ userId, amountPaise }) =>
        userId === member.userId ? amountPaise : 0,
      );
      return pendingPaise > 0 ? { ...member, submittedPaise: member.submittedPaise + pendingPaise } : member;
    });
  }, [query.data, pendingItems]);
  return { query, members };
}
