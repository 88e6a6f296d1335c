import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../lib/routes';
import { useActiveMembership } from '../../../session';
import { Header, Notice, QueryView, Screen, ScrollContent } from '../../../ui';
import { getPaymentQuery, useWithPendingPayments } from '../../payments';
import { DecisionButtons } from '../components/DecisionButtons';
import { DuplicateNotices } from '../components/DuplicateNotices';
import { PaymentOverview } from '../components/PaymentOverview';
import { PaymentTimeline } from '../components/PaymentTimeline';
import { Settlement } from '../components/Settlement';

export function PaymentDetailScreen({ route }: ScreenProps<'PaymentDetail'>): ReactElement {
  const { paymentId } = route.params;
  const { t } = useTranslation();
  const { orgId, isAdmin } = useActiveMembership();
  const pendingPayment = useWithPendingPayments([]).find(({ id }) => id === paymentId);
  const query = useQuery({ ...getPaymentQuery(orgId, paymentId), enabled: !pendingPayment });
  return (
    <Screen
      header={<Header title={t('verification.detailTitle')} />}
      footer={isAdmin && query.data?.status === 'submitted' && <DecisionButtons payment={query.data} />}
    >
      {pendingPayment ? (
        <ScrollContent>
          <PaymentOverview payment={pendingPayment} />
          <Notice tone="info" icon="cloud-upload-outline" message={t('verification.waitingToSync')} />
        </ScrollContent>
      ) : (
        <QueryView query={query}>
          {payment => (
            <>
              <PaymentOverview payment={payment} />
              {payment.status === 'rejected' && (
                <Notice tone="danger" title={t('verification.rejectedTitle')} message={payment.reason ?? ''} />
              )}
              <DuplicateNotices payment={payment} />
              <Settlement payment={payment} />
              <PaymentTimeline entries={payment.timeline} />
            </>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
