import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../lib/routes';
import { useServices } from '../../../services';
import { useActiveMembership } from '../../../session';
import { useIsOnline, useOutbox } from '../../../sync';
import { Button, Header, IconButton, QueryView, Screen, Skeleton, useFormat, useToast } from '../../../ui';
import { DecisionButtons } from '../components/DecisionButtons';
import { PaymentFacts, PaymentHeadline } from '../components/PaymentOverview';
import { PaymentTimeline } from '../components/PaymentTimeline';
import { ReverseButton } from '../components/ReverseButton';
import { ReviewNotices } from '../components/ReviewNotices';
import { Settlement } from '../components/Settlement';
import { RefusalNotice, StatusNotice } from '../components/StatusNotice';
import { formatReceiptText, hasReceipt } from '../describePayment';
import type { PartialPayment } from '../findCachedPayment';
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
    return query.data && hasReceipt(query.data) && <ShareReceiptButton payment={query.data} />;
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
            {detail && isAdmin && hasReceipt(detail) && <ReverseButton payment={detail} />}
            {!detail && !payment.outboxItem && isOnline && !query.error && <Skeleton rowCount={2} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function ShareReceiptButton({ payment }: { payment: PartialPayment }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const toast = useToast();
  const format = useFormat();
  const { organization } = useActiveMembership();
  return (
    <IconButton
      icon="share-variant-outline"
      label={t('verification.shareReceipt')}
      onPress={() => sharing.shareText(formatReceiptText(t, format, organization.name, payment)).catch(toast.showError)}
    />
  );
}
