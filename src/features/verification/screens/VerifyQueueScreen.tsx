import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaymentListItem } from '../../../api';
import { useIsConnected } from '../../../lib/useIsConnected';
import { useActiveMembership } from '../../../session';
import { useCachedImage } from '../../../sync';
import {
  Button,
  EmptyState,
  ErrorNotice,
  Header,
  Notice,
  QueryView,
  Row,
  Screen,
  Text,
  useDebouncedValue,
  useFormat,
  usePageItems,
} from '../../../ui';
import { getPaymentQuery, getQueueQuery } from '../../payments';
import { DecisionButtons } from '../components/DecisionButtons';
import { ProofCard } from '../components/ProofCard';
import { ReviewNotices } from '../components/ReviewNotices';
import { Settlement } from '../components/Settlement';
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
      <QueuedPayment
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

interface QueuedPaymentProps {
  row: PaymentListItem;
  position: string;
  isNewlyShown: boolean;
  onSkip: (() => void) | undefined;
}

function QueuedPayment({ row, position, isNewlyShown, onSkip }: QueuedPaymentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const {
    data: detail,
    error,
    dataUpdatedAt,
    refetch,
  } = useQuery(getPaymentQuery(useActiveMembership().orgId, row.id));
  const positionText = (
    <Text variant="secondary" color="secondaryText">
      {position}
    </Text>
  );
  const footer = (
    <>
      {onSkip && (
        <Row $wrap $justify="space-between">
          <Button
            isCompact
            variant="text"
            label={t('verification.batch.title')}
            onPress={() => navigation.navigate('VerifyBatch')}
          />
          <Button isCompact variant="text" label={t('verification.skip')} onPress={onSkip} />
        </Row>
      )}
      {detail?.status === 'submitted' ? (
        <DecisionButtons payment={detail} isDisabled={isNewlyShown} />
      ) : (
        // Without it, Skip would be where Verify appears once the detail has loaded.
        <Button
          isDisabled
          label={t('verification.verifyAmount', { amount: formatMoney(row.amountPaise) })}
          onPress={refetch}
        />
      )}
    </>
  );
  return (
    <Screen header={<Header title={t('verification.queueTitle')} trailing={positionText} />} footer={footer}>
      <QueryView query={{ data: detail ?? row, error, dataUpdatedAt, refetch }}>
        {payment => (
          <>
            {detail ? <ReviewNotices payment={detail} /> : <MissingDetailNotice error={error} onRetry={refetch} />}
            <ProofCard payment={payment} />
            {detail && <Settlement payment={detail} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function MissingDetailNotice({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return useIsConnected() ? (
    <ErrorNotice error={error} action={{ label: t('common.retry'), onPress: onRetry }} />
  ) : (
    <Notice tone="info" icon="cloud-off-outline" message={t('verification.offlineQueue')} />
  );
}
