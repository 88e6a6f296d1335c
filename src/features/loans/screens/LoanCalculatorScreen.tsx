import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Header, Screen, ScrollContent, useIsLargeText } from '../../../ui';
import { LiveFigures, LivePreview } from '../form/LivePreview';
import { TermFields } from '../form/TermFields';
import { createLoanSchema, getInitialValues, toTerms } from '../form/loanForm';

const EXAMPLE_TERMS = {
  method: 'reducing_balance',
  principalPaise: 10_000_00,
  annualRateBasisPoints: 24_00,
  termMonths: 10,
} as const;

export function LoanCalculatorScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createLoanSchema(t)),
    defaultValues: getInitialValues(EXAMPLE_TERMS),
    mode: 'onTouched',
  });
  const openForm = handleSubmit(form =>
    navigation.dispatch(StackActions.replace('LoanForm', { terms: toTerms(form) })),
  );
  return (
    <Screen
      header={<Header title={t('loans.calculator.title')} />}
      footer={
        <>
          {!isLargeText && <LiveFigures control={control} />}
          <Button variant="tonal" label={t('loans.calculator.useTerms')} onPress={openForm} />
        </>
      }
    >
      <ScrollContent>
        <TermFields control={control} />
        <LivePreview control={control} />
      </ScrollContent>
    </Screen>
  );
}
