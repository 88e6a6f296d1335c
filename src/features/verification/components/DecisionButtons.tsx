import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaymentDetail } from '../../../api';
import { Button, Column, Dialog, Notice, ReasonDialog, Row, useFormat, useToast } from '../../../ui';
import { useRejectPayment, useVerifyPayment } from '../api';
import { DuplicateNotices } from './DuplicateNotices';

const REJECT_REASONS = ['unclear', 'amount', 'missing'] as const;

export function DecisionButtons({ payment }: { payment: PaymentDetail }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { formatMoney } = useFormat();
  const verification = useVerifyPayment(payment);
  const rejection = useRejectPayment(payment);
  const [dialog, setDialog] = useState<'reject' | 'duplicate' | null>(null);
  const subject = { name: payment.payerDisplayName ?? t('common.group'), amount: formatMoney(payment.amountPaise) };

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
        <Button variant="danger" label={t('verification.reject')} onPress={() => setDialog('reject')} />
        <Column $fill>
          <Button
            label={t('verification.verifyAmount', subject)}
            isBusy={verification.isPending}
            isDisabled={!payment.canVerify}
            onPress={() => (payment.hasDuplicate ? setDialog('duplicate') : verify(false).catch(toast.showError))}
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
      {dialog === 'duplicate' && (
        <Dialog
          title={t('verification.duplicateTitle')}
          message={t('verification.duplicateMessage', subject)}
          confirmLabel={t('verification.duplicateConfirm')}
          onConfirm={() => verify(true)}
          onClose={() => setDialog(null)}
        >
          <DuplicateNotices payment={payment} />
        </Dialog>
      )}
    </>
  );
}
