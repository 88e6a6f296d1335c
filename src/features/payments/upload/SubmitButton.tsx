import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseAmount } from '../../../lib/typedAmount';
import { Button, type ButtonProps, useFormat } from '../../../ui';
import type { PaymentControl } from './paymentForm';

interface SubmitButtonProps extends Omit<ButtonProps, 'label'> {
  control: PaymentControl;
}

/** Watches the amount itself, so that a keystroke does not render the whole form. */
export function SubmitButton({ control, ...props }: SubmitButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { paise } = parseAmount(useWatch({ control, name: 'amount' }));
  return (
    <Button
      {...props}
      label={paise ? t('payments.submitAmount', { amount: formatMoney(paise) }) : t('payments.submit')}
    />
  );
}
