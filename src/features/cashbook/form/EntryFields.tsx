import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CashEntryKind } from '../../../api';
import { AmountField, Chip, Field, FormDateField, FormTextField, Row, SegmentedControl, useFormat } from '../../../ui';
import { MemberField } from '../../organizations';
import { ACCOUNTS, HEADS_BY_KIND } from '../entryKinds';
import type { EntryFormControl } from './entryForm';
import { BalanceNotice, OpeningNotice } from './notices';

interface EntryFieldsProps {
  entryId: string;
  kind: CashEntryKind;
  control: EntryFormControl;
}

export function EntryFields({ entryId, kind, control }: EntryFieldsProps): ReactElement {
  const { t } = useTranslation();
  const today = useFormat().getToday();
  const { field: member, fieldState: memberState } = useController({ control, name: 'memberUserId' });
  const { field: account } = useController({ control, name: 'account' });
  const { field: head } = useController({ control, name: 'head' });
  const heads = HEADS_BY_KIND[kind];
  return (
    <>
      {kind === 'opening_savings' ? (
        <MemberField
          label={t('cashbook.member')}
          hint={t('cashbook.form.openingSavingsHint')}
          error={memberState.error?.message}
          value={member.value}
          isEligible={() => true}
          onChange={member.onChange}
        />
      ) : (
        <Field label={t(`cashbook.form.accountLabel.${kind}`)}>
          <SegmentedControl
            label={t(`cashbook.form.accountLabel.${kind}`)}
            choices={ACCOUNTS.map(value => ({
              value,
              label: t(`cashbook.${kind === 'transfer' ? 'transfer' : 'account'}.${value}`),
            }))}
            value={account.value}
            onChange={account.onChange}
          />
        </Field>
      )}
      <FormTextField component={AmountField} control={control} name="amount" label={t('common.amount')} />
      {(kind === 'expense' || kind === 'transfer') && <BalanceNotice entryId={entryId} control={control} />}
      {(kind === 'opening_balance' || kind === 'opening_savings') && (
        <OpeningNotice entryId={entryId} control={control} isSavings={kind === 'opening_savings'} />
      )}
      {heads && (
        <Field label={t('cashbook.headLabel')}>
          <Row $wrap $gap="sm" role="radiogroup" aria-label={t('cashbook.headLabel')}>
            {[...heads, null].map(value => (
              <Chip
                key={value ?? 'other'}
                role="radio"
                label={t(`cashbook.head.${value ?? 'other'}`)}
                isSelected={head.value === value}
                onPress={() => head.onChange(value)}
              />
            ))}
          </Row>
        </Field>
      )}
      <FormDateField
        control={control}
        name="date"
        label={t('cashbook.date')}
        minimumDate="1990-01-01"
        maximumDate={today}
      />
      <FormTextField control={control} name="note" label={t('dues.note')} maxLength={500} />
    </>
  );
}
