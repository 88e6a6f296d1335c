import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DueSummary } from '../../../api';
import { parseAmount } from '../../../lib/typedAmount';
import { AmountField, Chip, Field, Notice, Row, toAmountText, useDebouncedValue, useFormat } from '../../../ui';
import { RecognizedTextField } from './RecognizedFields';
import type { PaymentControl } from './paymentForm';
import { rankAmountCandidates } from './settlement';
import type { Screenshot } from './useScreenshot';

interface AmountFieldsProps {
  control: PaymentControl;
  screenshot: Screenshot;
  dues: DueSummary[];
}

/** The amount, the candidates of an ambiguous receipt, and a warning when the amount is not the receipt's. */
export function AmountFields({ control, screenshot: { receipt, ocrRaw }, dues }: AmountFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { field } = useController({ control, name: 'amount' });
  const { paise } = parseAmount(field.value);
  const isSettled = useDebouncedValue(field.value) === field.value;
  const candidatesPaise = rankAmountCandidates(receipt?.amountCandidatesPaise ?? [], dues);
  const receiptPaise = ocrRaw?.amountPaise;
  return (
    <>
      <RecognizedTextField
        component={AmountField}
        control={control}
        receipt={receipt}
        name="amount"
        label={t('common.amount')}
      />
      {candidatesPaise.length > 0 && (
        <Field label={t('payments.whichAmount')}>
          <Row $wrap $gap="sm" role="radiogroup" aria-label={t('payments.whichAmount')}>
            {candidatesPaise.map(candidatePaise => (
              <Chip
                key={candidatePaise}
                role="radio"
                label={formatMoney(candidatePaise)}
                isSelected={candidatePaise === paise}
                onPress={() => field.onChange(toAmountText(candidatePaise))}
              />
            ))}
          </Row>
        </Field>
      )}
      {isSettled && paise && receiptPaise && paise !== receiptPaise ? (
        <Notice tone="warning" message={t('payments.amountDiffers', { amount: formatMoney(receiptPaise) })} />
      ) : null}
    </>
  );
}
