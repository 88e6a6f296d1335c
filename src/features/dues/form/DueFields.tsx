import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AmountField,
  ChipGroup,
  Column,
  DateField,
  Field,
  FormTextField,
  LinkButton,
  SegmentedControl,
} from '../../../ui';
import { MANUAL_CATEGORIES } from '../describeDue';
import { DuePreview } from './DuePreview';
import { PartyFields } from './PartyFields';
import { SPLITS } from './dueForm';
import type { DueFormControl } from './useDuePreview';

const DATE_RANGE = { minimumDate: '1990-01-01', maximumDate: '2099-12-31' };

export function DueFields({ control }: { control: DueFormControl }): ReactElement {
  const { t } = useTranslation();
  const [scope, selectedUserIds] = useWatch({ control, name: ['scope', 'selectedUserIds'] });
  const { field: split } = useController({ control, name: 'split' });
  const { field: category } = useController({ control, name: 'category' });
  const { field: dueDate } = useController({ control, name: 'dueDate' });
  return (
    <>
      <PartyFields control={control} />
      <FormTextField component={AmountField} control={control} name="amount" label={t('common.amount')} />
      {(scope === 'all' || (scope === 'selected' && selectedUserIds.length > 1)) && (
        <SegmentedControl
          label={t('dues.form.splitLabel')}
          choices={SPLITS.map(value => ({ value, label: t(`dues.form.split.${value}`) }))}
          value={split.value}
          onChange={split.onChange}
        />
      )}
      {scope !== 'between' && (
        <Field label={t('dues.categoryLabel')}>
          <ChipGroup
            label={t('dues.categoryLabel')}
            choices={MANUAL_CATEGORIES.map(value => ({ value, label: t(`dues.category.${value}`) }))}
            value={category.value}
            onChange={category.onChange}
          />
        </Field>
      )}
      <DuePreview control={control} />
      <Column $gap="sm">
        <DateField
          {...DATE_RANGE}
          label={t('dues.dueDate')}
          hint={dueDate.value ? undefined : t('dues.form.dueDateHint')}
          value={dueDate.value}
          onChange={dueDate.onChange}
        />
        {dueDate.value !== '' && (
          <Column $align="flex-start">
            <LinkButton label={t('dues.form.removeDate')} onPress={() => dueDate.onChange('')} />
          </Column>
        )}
      </Column>
      <FormTextField
        control={control}
        name="note"
        label={t('dues.note')}
        placeholder={t(scope === 'between' ? 'dues.form.debtNoteExample' : 'dues.form.noteExample')}
        maxLength={500}
      />
    </>
  );
}
