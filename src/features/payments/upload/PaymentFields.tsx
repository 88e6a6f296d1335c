import type { ReactElement } from 'react';
import { Controller, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useActiveMembership } from '../../../session';
import {
  AmountField,
  Chip,
  Field,
  FieldPair,
  FormDateField,
  FormTextField,
  Row,
  SegmentedControl,
  toAmountText,
  useFormat,
} from '../../../ui';
import { MemberField } from '../../organizations';
import { DIRECTIONS, type PaymentFormValues, type ValidPaymentForm } from './paymentForm';

interface PaymentFieldsProps {
  form: UseFormReturn<PaymentFormValues, unknown, ValidPaymentForm>;
  amountCandidatesPaise: number[];
}

export function PaymentFields({ form, amountCandidatesPaise }: PaymentFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = useActiveMembership();
  const { formatMoney, getToday } = useFormat();
  const { control, setFocus, setValue } = form;
  const direction = useWatch({ control, name: 'direction' });
  return (
    <>
      <FormTextField component={AmountField} control={control} name="amount" label={t('common.amount')} />
      {amountCandidatesPaise.length > 0 && (
        <Field label={t('payments.whichAmount')}>
          <Row $wrap $gap="sm">
            {amountCandidatesPaise.map(paise => (
              <Chip
                key={paise}
                label={formatMoney(paise)}
                onPress={() => setValue('amount', toAmountText(paise), { shouldDirty: true, shouldValidate: true })}
              />
            ))}
          </Row>
        </Field>
      )}
      <SegmentedControl
        label={t('payments.directionLabel')}
        choices={DIRECTIONS.map(value => ({ value, label: t(`payments.direction.${value}`) }))}
        value={direction}
        onChange={value => setValue('direction', value, { shouldDirty: true })}
      />
      {direction !== 'to_org' && (
        <Controller
          control={control}
          name="counterpartyUserId"
          render={({ field, fieldState }) => (
            <MemberField
              label={t(`payments.counterparty.${direction}`)}
              value={field.value}
              error={fieldState.error?.message}
              isEligible={member => member.userId !== userId}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <FieldPair>
        <FormTextField
          control={control}
          name="referenceId"
          label={t('payments.referenceId')}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={64}
        />
        <FormDateField control={control} name="paidOn" label={t('payments.paidOn')} maximumDate={getToday()} />
      </FieldPair>
      <FieldPair>
        <FormTextField
          control={control}
          name="payerName"
          label={t('payments.paidBy')}
          autoCapitalize="words"
          maxLength={120}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('payeeName')}
        />
        <FormTextField
          control={control}
          name="payeeName"
          label={t('payments.paidTo')}
          autoCapitalize="words"
          maxLength={120}
        />
      </FieldPair>
    </>
  );
}
