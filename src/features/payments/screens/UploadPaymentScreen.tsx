import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { AppError } from '../../../lib/AppError';
import { parseAmount } from '../../../lib/typedAmount';
import { useActiveMembership } from '../../../session';
import { useOutbox } from '../../../sync';
import {
  Button,
  type ButtonProps,
  DiscardGuard,
  ErrorNotice,
  Header,
  Screen,
  ScrollContent,
  useFormat,
  useSubmission,
  useToast,
} from '../../../ui';
import { createPaymentOperation } from '../api';
import { PaymentFields } from '../upload/PaymentFields';
import { ScreenshotCard } from '../upload/ScreenshotCard';
import {
  createPaymentSchema,
  EMPTY_PAYMENT_FORM,
  type PaymentFormValues,
  toPaymentBody,
  toRecognizedValues,
  type ValidPaymentForm,
} from '../upload/paymentForm';
import { useScreenshot } from '../upload/useScreenshot';

export function UploadPaymentScreen(): ReactElement {
  const { t } = useTranslation();
  const { orgId, organization } = useActiveMembership();
  const outbox = useOutbox();
  const toast = useToast();
  // One id for the life of the form, so that no repeat of Submit can make a second payment.
  const [paymentId] = useState(() => createUuid());
  const form = useForm({ resolver: zodResolver(createPaymentSchema(t)), defaultValues: EMPTY_PAYMENT_FORM });
  const { screenshot, pickScreenshot, notice } = useScreenshot(receipt =>
    form.reset({ ...form.getValues(), ...toRecognizedValues(receipt) }, { keepDirtyValues: true }),
  );

  const { submit, isBusy, isSaved, error } = useSubmission(async (values: ValidPaymentForm) => {
    if (!screenshot.image) {
      throw new AppError('image_required', 'No screenshot was chosen.');
    }
    const body = { ...toPaymentBody(paymentId, values, organization.timeZone), ocrRaw: screenshot.ocrRaw };
    const { isSynced } = await outbox.submit(createPaymentOperation, {
      orgId,
      recordId: paymentId,
      payload: { orgId, body },
      image: { ...screenshot.image, orgId },
    });
    toast.showSuccess(t(isSynced ? 'payments.submitted' : 'common.savedOffline'));
  });

  const footer = (
    <>
      <ErrorNotice error={error} />
      <SubmitButton
        control={form.control}
        isBusy={isBusy || isSaved}
        isDisabled={screenshot.state === 'reading'}
        onPress={form.handleSubmit(submit)}
      />
    </>
  );
  return (
    <Screen header={<Header title={t('payments.uploadTitle')} />} footer={footer}>
      <ScrollContent>
        <ScreenshotCard screenshot={screenshot} onPick={pickScreenshot} />
        <ErrorNotice {...notice} />
        <PaymentFields form={form} amountCandidatesPaise={screenshot.receipt?.amountCandidatesPaise ?? []} />
      </ScrollContent>
      <DiscardGuard isDirty={form.formState.isDirty || screenshot.image !== null} isSaved={isSaved} />
    </Screen>
  );
}

interface SubmitButtonProps extends Omit<ButtonProps, 'label'> {
  control: Control<PaymentFormValues, unknown, ValidPaymentForm>;
}

/** Watches the amount itself, so that a keystroke does not render the whole form. */
function SubmitButton({ control, ...props }: SubmitButtonProps): ReactElement {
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
