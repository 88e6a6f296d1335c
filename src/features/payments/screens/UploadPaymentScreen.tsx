import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../lib/routes';
import { EmptyState, Header, MissingData, Screen, ScrollContent, Skeleton } from '../../../ui';
import { PaymentEditor } from '../upload/PaymentEditor';
import { useFormSource } from '../upload/useFormSource';

export function UploadPaymentScreen({ route: { params = {} } }: ScreenProps<'UploadPayment'>): ReactElement {
  const { t } = useTranslation();
  const { source, query, isMissing } = useFormSource(params);
  const isLocked = source?.editBase?.status === 'verified';
  if (source && !isLocked) {
    return <PaymentEditor source={source} />;
  }

  function renderBody(): ReactElement {
    if (isLocked || isMissing) {
      const state = isLocked ? 'locked' : 'missing';
      return (
        <EmptyState
          icon="check-circle-outline"
          title={t(`payments.unavailable.${state}.title`)}
          message={t(`payments.unavailable.${state}.message`)}
        />
      );
    }
    return params.paymentId || params.payoutDueId ? <MissingData query={query} /> : <Skeleton />;
  }

  return (
    <Screen header={<Header title={t('payments.unsyncedPayment')} />}>
      <ScrollContent>{renderBody()}</ScrollContent>
    </Screen>
  );
}
