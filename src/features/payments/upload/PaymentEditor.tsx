import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import unionBy from 'lodash/unionBy';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useActiveMembership } from '../../../session';
import { getItemError } from '../../../sync';
import { DiscardGuard, ErrorNotice, Header, Notice, Screen, ScrollContent } from '../../../ui';
import { getDueQuery, useContracts } from '../../dues';
import { UnverifiedNotice } from '../components/UnverifiedNotice';
import { DeleteDraftButton } from '../drafts/DeleteDraftButton';
import { SaveDraftGuard } from '../drafts/SaveDraftGuard';
import { useOpenDues } from '../openDues';
import { getParties } from '../parties';
import type { Receipt } from '../receipt/parseReceipt';
import { AmountFields } from './AmountFields';
import { OptionalFields } from './OptionalFields';
import { PartyFields } from './PartyFields';
import { PaymentWarnings } from './PaymentWarnings';
import { PayoutCard } from './PayoutCard';
import { ScreenshotCard } from './ScreenshotCard';
import { SettlementNotice } from './SettlementNotice';
import { SubmitButton } from './SubmitButton';
import { TransferFields } from './TransferFields';
import type { FormSource } from './formSource';
import { createPaymentSchema } from './paymentForm';
import { mergeRecognizedValue, RECOGNIZED_FIELDS, toRecognizedValues } from './recognizedValues';
import { useScreenshot } from './useScreenshot';
import { useSubmitPayment } from './useSubmitPayment';

export function PaymentEditor({ source }: { source: FormSource }): ReactElement {
  const { t } = useTranslation();
  const { orgId, userId, isAdmin } = useActiveMembership();
  const { paymentId, values: initialValues } = source;
  const isPayout = initialValues.direction === 'from_org';
  const { data: payoutDue } = useQuery({ ...getDueQuery(orgId, initialValues.dueId), enabled: isPayout });
  const form = useForm({
    resolver: zodResolver(createPaymentSchema(t, payoutDue?.openPaise)),
    defaultValues: initialValues,
  });
  const { control } = form;
  const [direction, memberUserId, counterpartyUserId, method] = useWatch({
    control,
    name: ['direction', 'memberUserId', 'counterpartyUserId', 'method'],
  });
  const dues = useOpenDues(memberUserId, getParties({ direction, memberUserId, counterpartyUserId }));
  // A finished chit or a transferred ticket can still have open dues.
  const contracts = unionBy(
    useContracts(memberUserId),
    dues?.flatMap(due => due.contract ?? []),
    'id',
  );

  function fillFields(receipt: Receipt, previousReceipt: Receipt | null): void {
    for (const name of RECOGNIZED_FIELDS) {
      const value = mergeRecognizedValue({
        initial: initialValues[name],
        current: form.getValues(name),
        previous: toRecognizedValues(previousReceipt)[name],
        next: toRecognizedValues(receipt)[name],
      });
      form.setValue(name, value, { shouldDirty: true, shouldValidate: value !== '' });
    }
    // Cash has no reference, so it would drop the one by which a duplicate is found.
    if (receipt.referenceId && form.getValues('method') === 'cash') {
      form.setValue('method', 'upi', { shouldDirty: true });
    }
  }

  const picker = useScreenshot(source.screenshot, fillFields);
  const { screenshot } = picker;
  const isImageOptional = isAdmin || method === 'cash';
  const { submit, isBusy, isSaved, opensDetail, error } = useSubmitPayment(source, screenshot, isImageOptional);
  const [isDeleted, setIsDeleted] = useState(false);
  const isFinished = isSaved || isDeleted;
  const isDirty = form.formState.isDirty || screenshot !== source.screenshot;
  const canSaveDraft = !source.editBase && !source.failedItem;

  const deleteButton = source.isDraft && <DeleteDraftButton draftId={paymentId} onDeleted={() => setIsDeleted(true)} />;
  const footer = (
    <>
      <ErrorNotice error={error} />
      <SubmitButton
        control={control}
        isBusy={isBusy || isFinished}
        isDisabled={picker.isReading}
        onPress={form.handleSubmit(submit)}
      />
    </>
  );
  return (
    <Screen header={<Header title={getTitle(t, source, userId)} trailing={deleteButton} />} footer={footer}>
      <ScrollContent>
        <CorrectionNotices source={source} />
        {payoutDue && <PayoutCard due={payoutDue} />}
        {isPayout && (
          <UnverifiedNotice direction="from_org" memberUserId={memberUserId} excludedPaymentId={paymentId} />
        )}
        <ScreenshotCard picker={picker} storedImage={source.storedImage ?? null} isOptional={isImageOptional} />
        <ErrorNotice {...picker.notice} />
        <PaymentWarnings control={control} paymentId={paymentId} screenshot={screenshot} />
        <AmountFields control={control} screenshot={screenshot} dues={dues ?? []} />
        {!isPayout && <PartyFields control={control} />}
        <TransferFields form={form} receipt={screenshot.receipt} />
        {!isPayout && dues && <SettlementNotice control={control} dues={dues} contracts={contracts} />}
        <OptionalFields control={control} dues={dues ?? []} contracts={contracts} />
      </ScrollContent>
      <DiscardGuard isDirty={isDirty && !canSaveDraft} isSaved={isFinished && !opensDetail} />
      <SaveDraftGuard
        isDirty={isDirty && canSaveDraft && !isFinished}
        isSubmitting={isBusy}
        source={source}
        screenshot={screenshot}
        getValues={form.getValues}
      />
    </Screen>
  );
}

function getTitle(t: TFunction, { values, editBase, failedItem }: FormSource, userId: string): string {
  if (editBase || failedItem) {
    return t('payments.editTitle');
  }
  if (values.direction === 'from_org') {
    return t('payments.payoutTitle');
  }
  return t(values.memberUserId === userId ? 'payments.uploadTitle' : 'payments.recordTitle');
}

/** Why the payment needs correcting: the server's refusal, or the admin's reason. */
function CorrectionNotices({ source: { failedItem, rejectionReason } }: { source: FormSource }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ErrorNotice error={failedItem && getItemError(failedItem)} />
      {rejectionReason ? <Notice tone="warning" title={t('payments.rejectedTitle')} message={rejectionReason} /> : null}
    </>
  );
}
