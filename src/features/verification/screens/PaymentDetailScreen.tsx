import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../lib/routes';
import { useActiveMembership } from '../../../session';
import { useIsOnline, useOutbox } from '../../../sync';
import { Button, Header, IconButton, QueryView, Screen, Skeleton } from '../../../ui';
import { isCounted } from '../../payments';
import { DecisionButtons } from '../components/DecisionButtons';
import { PaymentFacts } from '../components/PaymentFacts';
import { PaymentHeadline } from '../components/PaymentHeadline';
import { PaymentTimeline } from '../components/PaymentTimeline';
import { RefusalNotice } from '../components/RefusalNotice';
import { ReverseButton } from '../components/ReverseButton';
import { ReviewNotices } from '../components/ReviewNotices';
import { Settlement } from '../components/Settlement';
import { ShareReceiptButton } from '../components/ShareReceiptButton';
import { StatusNotice } from '../components/StatusNotice';
import { usePayment, useRefusedItem } from '../usePayment';

export function PaymentDetailScreen({ route }: ScreenProps<'PaymentDetail'>): ReactElement {
  const { paymentId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const outbox = useOutbox();
  const isOnline = useIsOnline();
  const { isAdmin } = useActiveMembership();
  const { query, detail } = usePayment(paymentId);
  const refusedItem = useRefusedItem(query.data);
  const openEditor = (): void => navigation.navigate('UploadPayment', { paymentId });

  function renderHeaderAction(): ReactNode {
    const isEditable = query.data?.outboxItem !== undefined || (detail?.canEdit && detail.status === 'submitted');
    if (isEditable && !refusedItem) {
      return <IconButton icon="pencil-outline" label={t('common.edit')} onPress={openEditor} />;
    }
    return query.data && isCounted(query.data) && <ShareReceiptButton payment={query.data} />;
  }

  function renderFooter(): ReactNode {
    const label = t('verification.editAndResubmit');
    if (refusedItem && query.data?.status !== 'verified') {
      const openItemEditor = outbox.findOperation(refusedItem)?.openEditor;
      return openItemEditor && <Button label={label} onPress={() => openItemEditor(navigation, refusedItem)} />;
    }
    if (detail?.status === 'rejected' && detail.canEdit) {
      return <Button label={label} onPress={openEditor} />;
    }
    // A payout is recorded again from its due, which the reversal reopened.
    if (isAdmin && detail?.reversedAt && detail.direction !== 'from_org') {
      const { direction, memberUserId, counterpartyUserId, method } = detail;
      const params = { direction, memberUserId, counterpartyUserId: counterpartyUserId ?? undefined, method };
      return (
        <Button
          variant="tonal"
          label={t('verification.recordCorrect')}
          onPress={() => navigation.navigate('UploadPayment', params)}
        />
      );
    }
    return isAdmin && detail?.status === 'submitted' && <DecisionButtons payment={detail} />;
  }

  return (
    <Screen
      header={<Header title={t('verification.detailTitle')} trailing={renderHeaderAction()} />}
      footer={renderFooter()}
    >
      {/* A decision shows at the top, so a new key resets the scroll position. */}
      <QueryView key={`${query.data?.status}:${query.data?.reversedAt}`} query={query}>
        {payment => (
          <>
            <PaymentHeadline payment={payment} />
            {refusedItem && <RefusalNotice item={refusedItem} />}
            <StatusNotice payment={payment} />
            {detail && <ReviewNotices payment={detail} />}
            <PaymentFacts payment={payment} />
            {detail && <Settlement payment={detail} />}
            {detail && <PaymentTimeline entries={detail.timeline} />}
            {detail && isAdmin && isCounted(detail) && <ReverseButton payment={detail} />}
            {!detail && !payment.outboxItem && isOnline && !query.error && <Skeleton rowCount={2} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
