import { useInfiniteQuery } from '@tanstack/react-query';
import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveMembership } from '../../../session';
import { useIsOnline } from '../../../sync';
import { Notice, useFormat, usePageItems } from '../../../ui';
import { getPaymentsQuery } from '../api';
import { getParties } from '../parties';
import { useWithPendingPayments } from '../pendingPayments';

interface UnverifiedNoticeProps {
  direction: 'to_org' | 'from_org';
  memberUserId: string;
  /** The payment that is being entered. */
  excludedPaymentId?: string;
}

/** A due stays open until its payment is verified, so this warns against paying it a second time. */
export function UnverifiedNotice({ excludedPaymentId, ...partyFields }: UnverifiedNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { orgId } = useActiveMembership();
  const { memberUserId } = partyFields;
  const submitted = useInfiniteQuery(getPaymentsQuery(orgId, { status: 'submitted', memberUserId })).data;
  // Prefetched, so it is there offline.
  const recent = useInfiniteQuery(getPaymentsQuery(orgId)).data;
  const { payerUserId, payeeUserId } = getParties(partyFields);
  const payments = useWithPendingPayments(usePageItems(useIsOnline() ? (submitted ?? recent) : recent)).filter(
    payment =>
      payment.id !== excludedPaymentId &&
      payment.status === 'submitted' &&
      payment.payerUserId === payerUserId &&
      payment.payeeUserId === payeeUserId,
  );
  const amount = formatMoney(sumBy(payments, payment => payment.amountPaise));
  return payments.length > 0 ? (
    <Notice tone="warning" message={t(`payments.unverified.${partyFields.direction}`, { amount })} />
  ) : null;
}
