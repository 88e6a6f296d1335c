import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import * as z from 'zod/mini';
import type { AdvanceRefund, DueSummary } from '../../../api';
import { parseAmount } from '../../../lib/typedAmount';
import {
  AmountField,
  createAmountRule,
  Dialog,
  FormTextField,
  optionalTextRule,
  toAmountText,
  useFormat,
} from '../../../ui';

interface PayoutDueDialogProps {
  kind: 'refund' | 'withdrawal';
  name: string;
  availablePaise: number;
  createDue(request: AdvanceRefund): Promise<DueSummary>;
  onClose(): void;
}

/** Creates a due of the organization to a member, then opens it, so that the admin can record the payout. */
export function PayoutDueDialog({ kind, name, createDue, onClose, ...props }: PayoutDueDialogProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  // Both are fixed for the life of the dialog, so that after a lost response the same request can be repeated.
  const [id] = useState(() => createUuid());
  const [availablePaise] = useState(props.availablePaise);
  const available = formatMoney(availablePaise);
  const schema = z.object({
    amount: createAmountRule(t).check(z.maximum(availablePaise, t('balances.atMost', { available }))),
    note: optionalTextRule,
  });
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { amount: kind === 'refund' ? toAmountText(availablePaise) : '', note: '' },
  });
  const { paise } = parseAmount(useWatch({ control, name: 'amount' }));

  const submitForm = handleSubmit(async ({ amount, note }) => {
    const due = await createDue({ id, amountPaise: amount, note });
    onClose();
    navigation.navigate('DueDetail', { dueId: due.id });
  });

  return (
    <Dialog
      title={t(`balances.${kind}.title`, { name })}
      message={t('balances.payoutMessage', { available })}
      confirmLabel={paise ? t(`balances.${kind}.confirm`, { amount: formatMoney(paise) }) : t(`balances.${kind}.open`)}
      // `handleSubmit` also resolves for invalid values, which must leave the dialog open.
      onConfirm={() => submitForm().then(() => false)}
      onClose={onClose}
    >
      <FormTextField
        component={AmountField}
        control={control}
        name="amount"
        label={t('common.amount')}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('note')}
      />
      <FormTextField control={control} name="note" label={t('dues.note')} maxLength={500} />
    </Dialog>
  );
}
