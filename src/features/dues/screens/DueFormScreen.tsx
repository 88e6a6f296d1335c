import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { ScreenProps } from '../../../lib/routes';
import { useActiveMembership } from '../../../session';
import { getItemError, useOutbox, usePendingWrites } from '../../../sync';
import {
  Dialog,
  DiscardGuard,
  ErrorNotice,
  Header,
  Notice,
  Screen,
  ScrollContent,
  SubmitFooter,
  useFormat,
  useSubmission,
  useToast,
} from '../../../ui';
import { useDirectory } from '../../organizations';
import { createDueBatchOperation, createDueOperation } from '../api';
import { DueFields } from '../form/DueFields';
import { DuePreview } from '../form/DuePreview';
import {
  createDueSchema,
  getInitialValues,
  listDebtorIds,
  toDueBody,
  toFormValues,
  type ValidDueForm,
} from '../form/dueForm';
import { sumShares } from '../form/shares';
import { type DueFormControl, useDuePreview } from '../form/useDuePreview';

export function DueFormScreen({ route: { params } }: ScreenProps<'DueForm'>): ReactElement {
  const { t } = useTranslation();
  const { orgId, userId, isAdmin } = useActiveMembership();
  const navigation = useNavigation();
  const outbox = useOutbox();
  const toast = useToast();
  const members = [...useDirectory().values()];
  const failedItem = [
    ...usePendingWrites(createDueOperation, orgId),
    ...usePendingWrites(createDueBatchOperation, orgId),
  ].find(item => item.id === params?.failedItemId);
  // One id for the life of the form, so that no repeat of the request can create the dues twice.
  const [recordId] = useState(() => failedItem?.recordId ?? createUuid());
  const [unconfirmedValues, setUnconfirmedValues] = useState<ValidDueForm | null>(null);
  const initialValues = isAdmin
    ? getInitialValues(params?.debtorUserId ? 'selected' : 'all', params?.debtorUserId)
    : getInitialValues('between', userId);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createDueSchema(t, members)),
    defaultValues: failedItem ? toFormValues(failedItem.payload.body) : initialValues,
  });

  const { submit, ...submission } = useSubmission(async (values: ValidDueForm) => {
    const body = toDueBody(recordId, values, members);
    const write = { orgId, recordId, replacedItemId: failedItem?.id };
    const { isSynced } = await ('debtorUserId' in body
      ? outbox.submit(createDueOperation, { ...write, payload: { orgId, body } })
      : outbox.submit(createDueBatchOperation, { ...write, payload: { orgId, body } }));
    const count = listDebtorIds(values, members).length;
    toast.showSuccess(isSynced ? t('dues.form.added', { count }) : t('common.savedOffline'));
  });

  // A due cannot be deleted, and a mistaken batch would have to be waived one member at a time.
  const submitOrConfirm = handleSubmit(values =>
    listDebtorIds(values, members).length > 1 ? setUnconfirmedValues(values) : submit(values),
  );
  const footer = <DueFormFooter control={control} submission={submission} onPress={submitOrConfirm} />;
  return (
    <Screen header={<Header title={t(isAdmin ? 'dues.addDue' : 'dues.addOwnDebt')} />} footer={footer}>
      <ScrollContent>
        {failedItem && !submission.error && !submission.isBusy && <ErrorNotice error={getItemError(failedItem)} />}
        {isAdmin && !params?.debtorUserId && !failedItem && (
          <Notice
            tone="neutral"
            icon="calendar-sync-outline"
            message={t('dues.form.recurringMessage')}
            action={{
              label: t('dues.form.recurringAction'),
              onPress: () => navigation.dispatch(StackActions.replace('ScheduleForm')),
            }}
          />
        )}
        <DueFields control={control} />
      </ScrollContent>
      {unconfirmedValues && (
        <BatchDialog
          control={control}
          onConfirm={() => void submit(unconfirmedValues)}
          onClose={() => setUnconfirmedValues(null)}
        />
      )}
      <DiscardGuard isDirty={formState.isDirty} isSaved={submission.isSaved} />
    </Screen>
  );
}

interface BatchDialogProps {
  control: DueFormControl;
  onConfirm(): void;
  onClose(): void;
}

function BatchDialog({ control, ...handlers }: BatchDialogProps): ReactElement {
  const { t } = useTranslation();
  const { shares } = useDuePreview(control);
  const confirmLabel = useSubmitLabel(control);
  return (
    <Dialog
      {...handlers}
      title={t('dues.form.confirmTitle', { memberCount: shares.length })}
      message={t('dues.form.confirmMessage')}
      confirmLabel={confirmLabel}
    >
      <DuePreview control={control} />
    </Dialog>
  );
}

type DueFormFooterProps = Omit<ComponentProps<typeof SubmitFooter>, 'label'> & { control: DueFormControl };

function DueFormFooter({ control, ...props }: DueFormFooterProps): ReactElement {
  return <SubmitFooter {...props} label={useSubmitLabel(control)} />;
}

function useSubmitLabel(control: DueFormControl): string {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { shares } = useDuePreview(control);
  return shares.length > 0
    ? t('dues.form.submit', { count: shares.length, amount: formatMoney(sumShares(shares)) })
    : t('dues.addDue');
}
