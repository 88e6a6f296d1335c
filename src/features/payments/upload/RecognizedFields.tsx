import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type AmountField, FormDateField, FormTextField, Icon, type TextFieldProps, useFormat } from '../../../ui';
import type { Receipt } from '../receipt/parseReceipt';
import type { PaymentControl } from './paymentForm';
import { type RecognizedField, toRecognizedValues } from './recognizedValues';

const MARK_ICON = 'text-recognition';

export interface ReceiptBinding {
  control: PaymentControl;
  receipt: Receipt | null;
}

function useIsRecognized({ control, receipt }: ReceiptBinding, name: RecognizedField): boolean {
  const value = useWatch({ control, name });
  return value !== '' && value === toRecognizedValues(receipt)[name];
}

interface RecognizedTextFieldProps extends ReceiptBinding, TextFieldProps {
  name: RecognizedField;
  component?: typeof AmountField;
}

/** Is marked for as long as it holds the value that was read from the screenshot. */
export function RecognizedTextField({ receipt, ...props }: RecognizedTextFieldProps): ReactElement {
  const { t } = useTranslation();
  const isRecognized = useIsRecognized({ control: props.control, receipt }, props.name);
  return (
    <FormTextField
      {...props}
      trailing={isRecognized && <Icon name={MARK_ICON} size={20} color="primary" />}
      accessibilityHint={isRecognized ? t('payments.recognizedHint') : undefined}
    />
  );
}

export function PaidOnField(binding: ReceiptBinding): ReactElement {
  const { t } = useTranslation();
  const { getToday } = useFormat();
  const mark = useIsRecognized(binding, 'paidOn') && ({ icon: MARK_ICON } as const);
  return (
    <FormDateField
      control={binding.control}
      name="paidOn"
      label={t('payments.paidOn')}
      maximumDate={getToday()}
      {...mark}
    />
  );
}
