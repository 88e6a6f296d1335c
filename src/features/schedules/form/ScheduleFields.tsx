import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import range from 'lodash/range';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField, ChipGroup, Field, FormDateField, FormTextField, SegmentedControl, useFormat } from '../../../ui';
import { formatScheduleDay } from '../describeSchedule';
import { DayOfMonthField } from './DayOfMonthField';
import { CATEGORIES, FREQUENCIES, type ScheduleFormControl } from './scheduleForm';

const MAX_PAST_DAYS = 31;
const MAX_FUTURE_DAYS = 366;
const WEEKDAYS = range(1, 8);

export function ScheduleFields({ control, isNew }: { control: ScheduleFormControl; isNew: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { field: category } = useController({ control, name: 'category' });
  const { field: frequency } = useController({ control, name: 'frequency' });
  const { field: dayOfMonth } = useController({ control, name: 'dayOfMonth' });
  const { field: weekday } = useController({ control, name: 'weekday' });
  const getDateFromToday = (dayCount: number): string =>
    formatISO(addDays(parseISO(format.getToday()), dayCount), { representation: 'date' });
  return (
    <>
      {isNew && (
        <SegmentedControl
          label={t('schedules.repeats')}
          choices={FREQUENCIES.map(value => ({ value, label: t(`schedules.frequency.${value}`) }))}
          value={frequency.value}
          onChange={frequency.onChange}
        />
      )}
      <FormTextField component={AmountField} control={control} name="amount" label={t('schedules.form.amount')} />
      {isNew && (
        <Field label={t('dues.categoryLabel')}>
          <ChipGroup
            label={t('dues.categoryLabel')}
            choices={CATEGORIES.map(value => ({ value, label: t(`dues.category.${value}`) }))}
            value={category.value}
            onChange={category.onChange}
          />
        </Field>
      )}
      {frequency.value === 'monthly' ? (
        <DayOfMonthField value={dayOfMonth.value} onChange={dayOfMonth.onChange} />
      ) : (
        <Field label={t('schedules.form.day')}>
          <ChipGroup
            label={t('schedules.form.day')}
            choices={WEEKDAYS.map(value => ({ value, label: formatScheduleDay(t, format, 'weekly', value) }))}
            value={weekday.value}
            onChange={weekday.onChange}
          />
        </Field>
      )}
      {isNew && (
        <FormDateField
          control={control}
          name="startDate"
          label={t('schedules.form.startDate')}
          minimumDate={getDateFromToday(-MAX_PAST_DAYS)}
          maximumDate={getDateFromToday(MAX_FUTURE_DAYS)}
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label={t('dues.note')}
        placeholder={t('dues.form.noteExample')}
        maxLength={500}
      />
    </>
  );
}
