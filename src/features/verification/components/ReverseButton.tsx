import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaymentDetail } from '../../../api';
import { Button, Notice, ReasonDialog, useFormat, useToast } from '../../../ui';
import { useReversePayment } from '../api';
import { getPaymentSubject } from '../describePayment';

const REVERSE_REASONS = ['amount', 'mistake', 'twice'] as const;
const CHEQUE_REVERSE_REASONS = ['bounced', ...REVERSE_REASONS] as const;

export function ReverseButton({ payment }: { payment: PaymentDetail }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const reversal = useReversePayment(payment);
  const [isOpen, setIsOpen] = useState(false);
  const subject = getPaymentSubject(t, useFormat(), payment);
  const reasons = payment.method === 'cheque' ? CHEQUE_REVERSE_REASONS : REVERSE_REASONS;

  async function reverse(reason: string): Promise<void> {
    await reversal.mutateAsync(reason);
    toast.showSuccess(t('verification.reversed'));
  }

  if (!payment.canReverse) {
    return <Notice tone="neutral" message={t('verification.reverseNeedsOtherAdmin')} />;
  }
  return (
    <>
      <Button variant="danger" icon="undo-variant" label={t('verification.reverse')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ReasonDialog
          title={t('verification.reverseTitle', subject)}
          message={t('verification.reverseMessage')}
          confirmLabel={t('verification.reverseConfirm', subject)}
          cancelLabel={t('verification.keepPayment')}
          suggestions={reasons.map(key => t(`verification.reverseReason.${key}`))}
          onConfirm={reverse}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
