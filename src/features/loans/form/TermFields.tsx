import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getCurrencySymbol } from '../../../lib/money';
import {
  AmountField,
  CheckMark,
  Column,
  Field,
  FieldPair,
  FormDateField,
  FormTextField,
  ItemRow,
  LinkButton,
  RowGroup,
  SegmentedControl,
  Text,
  Touchable,
  useFormat,
} from '../../../ui';
import { type LoanFormControl, METHODS, needsOriginalPrincipal, RATE_PERIODS } from './loanForm';

export function TermFields({ control }: { control: LoanFormControl }): ReactElement {
  const { t } = useTranslation();
  const { currency, getToday } = useFormat();
  const { field: ratePeriod } = useController({ control, name: 'ratePeriod' });
  const { field: firstDueDate } = useController({ control, name: 'firstDueDate' });
  const [isOpening, method] = useWatch({ control, name: ['isOpening', 'method'] });
  const kind = isOpening ? 'opening' : 'new';
  return (
    <>
      <FormTextField
        component={AmountField}
        control={control}
        name="principal"
        label={t(`loans.form.${kind}.principal`)}
      />
      <SegmentedControl
        label={t('loans.form.ratePeriodLabel')}
        choices={RATE_PERIODS.map(value => ({ value, label: t(`loans.form.ratePeriod.${value}`) }))}
        value={ratePeriod.value}
        onChange={ratePeriod.onChange}
      />
      <FieldPair>
        <FormTextField
          control={control}
          name="rate"
          label={t('loans.form.rate')}
          keyboardType="decimal-pad"
          maxLength={6}
          trailing={<Text color="secondaryText">{t(`loans.form.rateUnit.${ratePeriod.value}`)}</Text>}
        />
        <FormTextField
          control={control}
          name="term"
          label={t(`loans.form.${kind}.term`)}
          keyboardType="number-pad"
          maxLength={3}
        />
      </FieldPair>
      <MethodField control={control} />
      {needsOriginalPrincipal({ isOpening, method }) && (
        <FormTextField
          component={AmountField}
          control={control}
          name="originalPrincipal"
          label={t('loans.originalPrincipal')}
        />
      )}
      {!isOpening && (
        <FormTextField
          control={control}
          name="fee"
          label={t('loans.form.fee')}
          hint={t('loans.form.feeHint')}
          keyboardType="decimal-pad"
          maxLength={20}
          leading={<Text color="secondaryText">{getCurrencySymbol(currency)}</Text>}
        />
      )}
      <FormDateField
        control={control}
        name="firstDueDate"
        label={t(`loans.form.${kind}.firstDueDate`)}
        hint={t(`loans.form.${kind}.firstDueDateHint`)}
        minimumDate={isOpening ? undefined : getToday()}
      />
      {!isOpening && firstDueDate.value !== '' && (
        <Column $align="flex-start">
          <LinkButton label={t('loans.form.clearDate')} onPress={() => firstDueDate.onChange('')} />
        </Column>
      )}
    </>
  );
}

function MethodField({ control }: { control: LoanFormControl }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'method' });
  return (
    <Field label={t('loans.form.method')}>
      <RowGroup>
        {METHODS.map(method => (
          <Touchable
            key={method}
            role="radio"
            aria-checked={method === field.value}
            onPress={() => field.onChange(method)}
          >
            <ItemRow
              title={t(`loans.method.${method}`)}
              subtitle={t(`loans.methodHint.${method}`)}
              trailing={<CheckMark isChecked={method === field.value} />}
            />
          </Touchable>
        ))}
      </RowGroup>
    </Field>
  );
}
