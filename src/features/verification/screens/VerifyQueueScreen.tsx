import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaymentListItem } from '../../../api';
import { useActiveMembership } from '../../../session';
import { useCachedImage } from '../../../sync';
import { EmptyState, Header, QueryView, Screen, useDebouncedValue, usePageItems } from '../../../ui';
import { getPaymentQuery, getQueueQuery } from '../../payments';
import { PaymentReview } from '../components/PaymentReview';
import { getQueueEmptyState } from '../describePayment';

export function VerifyQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queue = useInfiniteQuery(getQueueQuery(useActiveMembership().orgId));
  const payments = usePageItems(queue.data);
  // Follows the payment and not its position, so that a live update cannot swap it during a press.
  const [shown, setShown] = useState({ id: '', index: 0 });
  const foundIndex = payments.findIndex(({ id }) => id === shown.id);
  const index = foundIndex >= 0 ? foundIndex : shown.index % (payments.length || 1);
  const payment = payments[index];
  if (payment && (payment.id !== shown.id || index !== shown.index)) {
    setShown({ id: payment.id, index });
  }
  // The second press of a double tap must not verify the payment that replaces this one.
  const isNewlyShown = useDebouncedValue(payment?.id) !== payment?.id;

  const { hasNextPage, isFetching, isError, fetchNextPage } = queue;
  const shouldFetchNextPage = hasNextPage && !isFetching && !isError && index >= payments.length - 2;
  useEffect(() => {
    if (shouldFetchNextPage) {
      void fetchNextPage();
    }
  }, [shouldFetchNextPage, fetchNextPage]);

  if (!payment) {
    return (
      <Screen header={<Header title={t('verification.queueTitle')} />}>
        <QueryView query={queue}>{() => <EmptyState {...getQueueEmptyState(t, navigation.goBack)} />}</QueryView>
      </Screen>
    );
  }
  const nextPayment = payments.length > 1 ? payments[(index + 1) % payments.length] : undefined;
  return (
    <>
      <PaymentReview
        key={payment.id}
        row={payment}
        position={t('verification.position', {
          position: index + 1,
          total: `${payments.length}${hasNextPage ? '+' : ''}`,
        })}
        isNewlyShown={isNewlyShown}
        onSkip={nextPayment && (() => setShown({ id: nextPayment.id, index }))}
      />
      {nextPayment && <ProofPreloader payment={nextPayment} />}
    </>
  );
}

function ProofPreloader({ payment }: { payment: PaymentListItem }): null {
  useQuery(getPaymentQuery(useActiveMembership().orgId, payment.id));
  useCachedImage(payment.image, 'full');
  return null;
}
