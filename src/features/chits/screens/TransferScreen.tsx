import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import type { ChitTransfer } from '../../../api';
import type { ScreenProps } from '../../../lib/routes';
import { useActiveMembership } from '../../../session';
import {
  Avatar,
  createRequiredTextRule,
  Dialog,
  DiscardGuard,
  FormTextField,
  Header,
  ItemRow,
  Notice,
  RowGroup,
  Screen,
  ScrollContent,
  SubmitFooter,
  useFormat,
  useSubmission,
  useToast,
} from '../../../ui';
import { MemberField, useDirectory } from '../../organizations';
import { useTransferTicket } from '../api';

export function TransferScreen({ route: { params } }: ScreenProps<'ChitTransfer'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { formatMoney } = useFormat();
  const { id, number, holderUserId, holderDisplayName, chitName, transferablePaise, auction } = params.ticket;
  const transferTicket = useTransferTicket(useActiveMembership().orgId, id);
  const [unconfirmedTransfer, setUnconfirmedTransfer] = useState<ChitTransfer | null>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      z.object({
        toUserId: createRequiredTextRule(t('chits.transfer.holderRequired')),
        reason: createRequiredTextRule(t('common.reasonRequired')),
      }),
    ),
    defaultValues: { toUserId: '', reason: '' },
  });
  const toUserId = useController({ control, name: 'toUserId' });
  const values = { number, name: useDirectory().get(toUserId.field.value)?.name };
  const { submit, ...submission } = useSubmission(async (transfer: ChitTransfer) => {
    await transferTicket.mutateAsync(transfer);
    toast.showSuccess(t('chits.transfer.done', values));
  });
  const consequences = [
    transferablePaise > 0
      ? t('chits.transfer.openMessage', { amount: formatMoney(transferablePaise) })
      : t('chits.transfer.futureMessage'),
    auction && t('chits.transfer.wonMessage'),
  ]
    .filter(Boolean)
    .join(' ');

  return (
    <Screen
      header={<Header title={t('chits.transfer.open')} />}
      footer={
        <SubmitFooter
          submission={submission}
          label={t('chits.transfer.open')}
          onPress={handleSubmit(form => setUnconfirmedTransfer({ ...form, fromUserId: holderUserId }))}
        />
      }
    >
      <ScrollContent>
        <RowGroup>
          <ItemRow
            title={holderDisplayName}
            subtitle={`${t('chits.ticketNumber', { number })} · ${chitName}`}
            leading={<Avatar name={holderDisplayName} />}
          />
        </RowGroup>
        <MemberField
          label={t('chits.transfer.holder')}
          value={toUserId.field.value}
          error={toUserId.fieldState.error?.message}
          isEligible={member => member.status === 'active' && member.userId !== holderUserId}
          onChange={toUserId.field.onChange}
        />
        <FormTextField control={control} name="reason" label={t('common.reason')} maxLength={500} />
        <Notice
          tone="info"
          message={`${consequences} ${t('chits.transfer.retainedMessage', { name: holderDisplayName })}`}
        />
      </ScrollContent>
      {unconfirmedTransfer && (
        <Dialog
          title={t('chits.transfer.title', values)}
          message={consequences}
          confirmLabel={t('chits.transfer.confirm')}
          onConfirm={() => void submit(unconfirmedTransfer)}
          onClose={() => setUnconfirmedTransfer(null)}
        />
      )}
      <DiscardGuard isDirty={formState.isDirty} isSaved={submission.isSaved} />
    </Screen>
  );
}
