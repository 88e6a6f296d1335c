import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveMembership } from '../../../session';
import { Button, EmptyState, Header, QueryView, Screen, Text, usePageItems } from '../../../ui';
import { getPaymentQuery } from '../../payments';
import { getQueueQuery } from '../api';
import { DecisionButtons } from '../components/DecisionButtons';
import { DuplicateNotices } from '../components/DuplicateNotices';
import { ProofCard } from '../components/ProofCard';
import { Settlement } from '../components/Settlement';

export function VerifyQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queue = useInfiniteQuery(getQueueQuery(useActiveMembership().orgId));
  const paymentIds = usePageItems(queue.data).map(payment => payment.id);
  // Follows the payment and not its position, so that a live update cannot swap it under the admin's thumb.
  const [shown, setShown] = useState({ id: '', index: 0 });
  const index = paymentIds.includes(shown.id) ? paymentIds.indexOf(shown.id) : shown.index % (paymentIds.length || 1);
  const paymentId = paymentIds[index];
  if (paymentId && (paymentId !== shown.id || index !== shown.index)) {
    setShown({ id: paymentId, index });
  }

  if (!paymentId) {
    return (
      <Screen header={<Header title={t('verification.queueTitle')} />}>
        <QueryView query={queue}>
          {() => (
            <EmptyState
              icon="check-decagram-outline"
              tone="success"
              title={t('verification.queueEmptyTitle')}
              message={t('verification.queueEmptyMessage')}
              action={{ label: t('common.done'), onPress: navigation.goBack }}
            />
          )}
        </QueryView>
      </Screen>
    );
  }
  return (
    <QueuedPayment
      key={paymentId}
      paymentId={paymentId}
      position={t('verification.position', {
        position: index + 1,
        total: `${paymentIds.length}${queue.hasNextPage ? '+' : ''}`,
      })}
      onSkip={paymentIds.length > 1 ? () => setShown({ id: '', index: index + 1 }) : null}
    />
  );
}

interface QueuedPaymentProps {
  paymentId: string;
  position: string;
  onSkip: (() => void) | null;
}

function QueuedPayment({ paymentId, position, onSkip }: QueuedPaymentProps): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(getPaymentQuery(useActiveMembership().orgId, paymentId));
  const positionText = (
    <Text variant="secondary" color="secondaryText">
      {position}
    </Text>
  );
  return (
    <Screen
      header={<Header title={t('verification.queueTitle')} trailing={positionText} />}
      footer={query.data?.status === 'submitted' && <DecisionButtons payment={query.data} />}
    >
      <QueryView query={query}>
        {payment => (
          <>
            <ProofCard payment={payment} />
            <DuplicateNotices payment={payment} />
            <Settlement payment={payment} />
            {onSkip && <Button variant="text" label={t('verification.skip')} onPress={onSkip} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
