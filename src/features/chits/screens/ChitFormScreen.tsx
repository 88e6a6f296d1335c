import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { ChitTerms, ChitUpdate } from '../../../api';
import { getErrorCode } from '../../../lib/AppError';
import type { ScreenProps } from '../../../lib/routes';
import { useActiveMembership } from '../../../session';
import {
  AmountField,
  DiscardGuard,
  FieldPair,
  FormDateField,
  FormTextField,
  Header,
  Notice,
  PreviewView,
  Screen,
  ScrollContent,
  SubmitFooter,
  useDebouncedValue,
  useErrorText,
  useFormat,
  useSubmission,
  useToast,
} from '../../../ui';
import { getTermsPreviewQuery, useSaveChit } from '../api';
import { TermsCard } from '../components/figures';
import { createChitSchema, createTermsSchema, FIELD_NAMES_BY_ERROR_CODE, getInitialValues } from '../form/chitForm';

export function ChitFormScreen({ route: { params } }: ScreenProps<'ChitForm'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const getErrorText = useErrorText();
  const { orgId } = useActiveMembership();
  const isNew = !params?.chit;
  const mode = isNew ? 'create' : 'edit';
  // One id for the life of the form, so that a retry cannot create a second chit.
  const [chitId] = useState(() => params?.chit?.id ?? createUuid());
  const saveChit = useSaveChit(orgId, chitId, isNew);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createChitSchema(t)),
    defaultValues: getInitialValues(useFormat().getToday(), params?.chit),
  });
  const { submit, ...submission } = useSubmission(async (body: ChitUpdate) => {
    await saveChit.mutateAsync(body);
    toast.showSuccess(t(`chits.${mode}.done`));
  });
  const { data: terms } = createTermsSchema(t).safeParse(useDebouncedValue(useWatch({ control })));
  const previewQuery = useQuery(getTermsPreviewQuery(orgId, terms));
  const refusedFieldName = FIELD_NAMES_BY_ERROR_CODE[getErrorCode(previewQuery.error) ?? ''];
  const getFieldProps = (name: keyof ChitTerms) => ({
    control,
    name,
    label: t(`chits.form.${name}`),
    ...(name === refusedFieldName && { error: getErrorText(previewQuery.error) }),
  });

  // Runs after the effect of `DiscardGuard`, which closes the form.
  useEffect(() => {
    if (submission.isSaved && isNew) {
      navigation.navigate('ChitDetail', { chitId });
    }
  }, [submission.isSaved, isNew, navigation, chitId]);

  return (
    <Screen
      header={<Header title={t(`chits.${mode}.header`)} />}
      footer={
        <SubmitFooter
          submission={submission}
          label={t(`chits.${mode}.submit`)}
          isDisabled={Boolean(refusedFieldName)}
          onPress={handleSubmit(submit)}
        />
      }
    >
      <ScrollContent>
        <FormTextField
          control={control}
          name="name"
          label={t('chits.form.name')}
          placeholder={t('chits.form.nameExample')}
          maxLength={80}
        />
        <FormTextField {...getFieldProps('baseInstallmentPaise')} component={AmountField} />
        <FormTextField
          {...getFieldProps('ticketCount')}
          hint={t('chits.form.ticketCountHint')}
          keyboardType="number-pad"
          maxLength={4}
        />
        <FieldPair>
          <FormTextField {...getFieldProps('commissionBasisPoints')} keyboardType="decimal-pad" maxLength={5} />
          <FormTextField {...getFieldProps('ceilingBasisPoints')} keyboardType="decimal-pad" maxLength={5} />
        </FieldPair>
        <FormDateField {...getFieldProps('firstDueDate')} />
        {terms && !refusedFieldName && (
          <PreviewView query={previewQuery}>{preview => <TermsCard preview={preview} />}</PreviewView>
        )}
        {isNew && <Notice tone="neutral" icon="scale-balance" message={t('chits.form.disclaimer')} />}
      </ScrollContent>
      <DiscardGuard isDirty={formState.isDirty} isSaved={submission.isSaved} />
    </Screen>
  );
}
