import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaymentDetail } from '../../../api';
import { Button, Column, Dialog, Notice, ReasonDialog, Row, useFormat, useToast } from '../../../ui';
import { useRejectPayment, useVerifyPayment } from '../api';
import { getPaymentSubject } from '../describePayment';
import { ReviewNotices } from './ReviewNotices';

const REJECT_REASONS = ['unclear', 'amount', 'missing', 'duplicate'] as const;

interface DecisionButtonsProps {
  payment: PaymentDetail;
  isDisabled?: boolean;
}

export function DecisionButtons({ payment, isDisabled = false }: DecisionButtonsProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const verification = useVerifyPayment(payment);
  const rejection = useRejectPayment(payment);
  const [dialog, setDialog] = useState<'reject' | 'warning' | null>(null);
  const subject = getPaymentSubject(t, useFormat(), payment);
  const isFlagged = payment.reviewFlags.length > 0;

  async function verify(confirmDuplicate: boolean): Promise<void> {
    await verification.mutateAsync(confirmDuplicate);
    toast.showSuccess(t('verification.verified', subject));
  }

  async function reject(reason: string): Promise<void> {
    await rejection.mutateAsync(reason);
    toast.showSuccess(t('verification.rejected'));
  }

  return (
    <>
      {!payment.canVerify && <Notice tone="info" message={t('verification.errors.other_admin_required')} />}
      <Row $gap="md">
        <Button
          variant="danger"
          label={t('verification.reject')}
          isDisabled={verification.isPending}
          onPress={() => setDialog('reject')}
        />
        <Column $fill>
          <Button
            label={t('verification.verifyAmount', subject)}
            isBusy={verification.isPending}
            isDisabled={isDisabled || !payment.canVerify}
            onPress={() => (isFlagged ? setDialog('warning') : verify(false).catch(toast.showError))}
          />
        </Column>
      </Row>
      {dialog === 'reject' && (
        <ReasonDialog
          title={t('verification.rejectTitle', subject)}
          message={t('verification.rejectMessage')}
          confirmLabel={t('verification.rejectConfirm')}
          suggestions={REJECT_REASONS.map(key => t(`verification.rejectReason.${key}`))}
          onConfirm={reject}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'warning' && (
        <Dialog
          title={payment.hasDuplicate ? t('verification.duplicateTitle') : t('verification.flaggedTitle', subject)}
          message={
            payment.hasDuplicate ? t('verification.duplicateMessage', subject) : t('verification.flaggedMessage')
          }
          confirmLabel={t('verification.duplicateConfirm')}
          onConfirm={() => verify(payment.hasDuplicate)}
          onClose={() => setDialog(null)}
        >
          <ReviewNotices payment={payment} canCompare={false} />
        </Dialog>
      )}
    </>
  );
}
