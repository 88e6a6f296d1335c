import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { ScreenProps } from '../../../lib/routes';
import { parseAmount } from '../../../lib/typedAmount';
import { useActiveMembership } from '../../../session';
import { getItemError, useOutbox, usePendingWrites } from '../../../sync';
import {
  DiscardGuard,
  ErrorNotice,
  Header,
  Screen,
  ScrollContent,
  SubmitFooter,
  useFormat,
  useSubmission,
  useToast,
} from '../../../ui';
import { createEntryOperation } from '../api';
import { EntryFields } from '../form/EntryFields';
import { createEntrySchema, toEntryBody, toFormValues, type ValidEntryForm } from '../form/entryForm';

export function CashEntryFormScreen({ route }: ScreenProps<'CashEntryForm'>): ReactElement {
  const { kind, failedItemId } = route.params;
  const { t } = useTranslation();
  const { orgId } = useActiveMembership();
  const { formatMoney, getToday } = useFormat();
  const outbox = useOutbox();
  const toast = useToast();
  const refusedItem = usePendingWrites(createEntryOperation, orgId).find(item => item.id === failedItemId);
  const [entryId] = useState(() => refusedItem?.recordId ?? createUuid());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createEntrySchema(t, kind)),
    defaultValues: toFormValues(refusedItem?.payload.body ?? { date: getToday(), ...route.params }),
  });
  const { paise } = parseAmount(useWatch({ control, name: 'amount' }));

  const { submit, ...submission } = useSubmission(async (values: ValidEntryForm) => {
    const { isSynced } = await outbox.submit(createEntryOperation, {
      orgId,
      recordId: entryId,
      replacedItemId: refusedItem?.id,
      payload: { orgId, body: toEntryBody(entryId, kind, values) },
    });
    toast.showSuccess(t(isSynced ? 'cashbook.form.saved' : 'common.savedOffline'));
  });

  const label = paise ? t('cashbook.form.submit', { amount: formatMoney(paise) }) : t('common.save');
  return (
    <Screen
      header={<Header title={t(`cashbook.kind.${kind}`)} />}
      footer={<SubmitFooter label={label} submission={submission} onPress={handleSubmit(submit)} />}
    >
      <ScrollContent>
        {refusedItem && !submission.error && !submission.isBusy && <ErrorNotice error={getItemError(refusedItem)} />}
        <EntryFields entryId={entryId} kind={kind} control={control} />
      </ScrollContent>
      <DiscardGuard isDirty={formState.isDirty} isSaved={submission.isSaved} />
    </Screen>
  );
}
