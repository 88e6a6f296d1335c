import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PaymentMethod } from '../../../api';
import { ChipGroup, Field, useFormat } from '../../../ui';
import { getReferenceLabel } from '../describePayment';
import type { Receipt } from '../receipt/parseReceipt';
import { PaidOnField, RecognizedTextField } from './RecognizedFields';
import { METHODS, type PaymentFormValues, type ValidPaymentForm } from './paymentForm';

interface TransferFieldsProps {
  form: UseFormReturn<PaymentFormValues, unknown, ValidPaymentForm>;
  receipt: Receipt | null;
}

/** How and when the money moved. Cash has only a date. Half a row would clip a reference or a name. */
export function TransferFields({ form, receipt }: TransferFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { getToday } = useFormat();
  const { control, getValues, setFocus, setValue } = form;
  const { field: method } = useController({ control, name: 'method' });
  const binding = { control, receipt };

  function changeMethod(value: PaymentMethod): void {
    method.onChange(value);
    if (value === 'cash' && getValues('paidOn') === '') {
      setValue('paidOn', getToday(), { shouldValidate: true });
    }
  }

  return (
    <>
      <Field label={t('payments.methodLabel')}>
        <ChipGroup
          label={t('payments.methodLabel')}
          choices={METHODS.map(value => ({ value, label: t(`payments.method.${value}`) }))}
          value={method.value}
          onChange={changeMethod}
        />
      </Field>
      {method.value === 'cash' ? (
        <PaidOnField {...binding} />
      ) : (
        <>
          <RecognizedTextField
            {...binding}
            name="referenceId"
            label={getReferenceLabel(t, method.value)}
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={64}
          />
          <PaidOnField {...binding} />

          <RecognizedTextField
            {...binding}
            name="payerName"
            label={t('payments.paidBy')}
            autoCapitalize="words"
            maxLength={120}
            returnKeyType="next"
            onSubmitEditing={() => setFocus('payeeName')}
          />
          <RecognizedTextField
            {...binding}
            name="payeeName"
            label={t('payments.paidTo')}
            autoCapitalize="words"
            maxLength={120}
          />
        </>
      )}
    </>
  );
}
