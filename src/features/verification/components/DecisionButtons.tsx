import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaymentDetail } from '../../../api';
import {
  Button,
  Column,
  Dialog,
  Notice,
  ReasonDialog,
  Row,
  useDebouncedValue,
  useFormat,
  useIsLargeText,
  useToast,
} from '../../../ui';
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
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const verification = useVerifyPayment();
  // A dialog holds a snapshot, so that the server refuses the decision if the payment changes while it is open.
  const [paymentToConfirm, setPaymentToConfirm] = useState<PaymentDetail | null>(null);
  const [paymentToReject, setPaymentToReject] = useState<PaymentDetail | null>(null);
  // A press that was meant for the previous version must not verify this one.
  const isNewVersion = useDebouncedValue(payment.version) !== payment.version;

  async function verifyPayment(seenPayment: PaymentDetail): Promise<void> {
    const { id, version, hasDuplicate } = seenPayment;
    await verification.mutateAsync({ id, version, confirmDuplicate: hasDuplicate });
    toast.showSuccess(t('verification.verified', getPaymentSubject(t, format, seenPayment)));
  }

  const Buttons = isLargeText ? Column : Row;
  const isFlagged = payment.hasDuplicate || payment.reviewFlags.length > 0;
  return (
    <>
      {!payment.canVerify && <Notice tone="info" message={t('verification.errors.other_admin_required')} />}
      <Buttons $gap="md">
        <Button
          variant="danger"
          label={t('verification.reject')}
          isDisabled={verification.isPending}
          onPress={() => setPaymentToReject(payment)}
        />
        <Column $fill={!isLargeText}>
          <Button
            label={t('verification.verifyAmount', getPaymentSubject(t, format, payment))}
            isBusy={verification.isPending}
            isDisabled={isDisabled || isNewVersion || !payment.canVerify}
            onPress={() => (isFlagged ? setPaymentToConfirm(payment) : verifyPayment(payment).catch(toast.showError))}
          />
        </Column>
      </Buttons>
      {paymentToReject && <RejectionDialog payment={paymentToReject} onClose={() => setPaymentToReject(null)} />}
      {paymentToConfirm && (
        <WarningDialog
          payment={paymentToConfirm}
          onConfirm={() => verifyPayment(paymentToConfirm)}
          onClose={() => setPaymentToConfirm(null)}
        />
      )}
    </>
  );
}

interface DecisionDialogProps {
  payment: PaymentDetail;
  onClose(): void;
}

function RejectionDialog({ payment, onClose }: DecisionDialogProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const rejection = useRejectPayment();
  return (
    <ReasonDialog
      title={t('verification.rejectTitle', getPaymentSubject(t, useFormat(), payment))}
      message={t('verification.rejectMessage')}
      confirmLabel={t('verification.rejectConfirm')}
      suggestions={REJECT_REASONS.map(key => t(`verification.rejectReason.${key}`))}
      onConfirm={async reason => {
        await rejection.mutateAsync({ id: payment.id, version: payment.version, reason });
        toast.showSuccess(t('verification.rejected'));
      }}
      onClose={onClose}
    />
  );
}

function WarningDialog({ payment, ...handlers }: DecisionDialogProps & { onConfirm(): Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const subject = getPaymentSubject(t, useFormat(), payment);
  return (
    <Dialog
      {...handlers}
      title={payment.hasDuplicate ? t('verification.duplicateTitle') : t('verification.flaggedTitle', subject)}
      message={payment.hasDuplicate ? t('verification.duplicateMessage', subject) : t('verification.flaggedMessage')}
      confirmLabel={t('verification.duplicateConfirm')}
    >
      <ReviewNotices payment={payment} canCompare={false} />
    </Dialog>
  );
}
