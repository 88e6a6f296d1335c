import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toWallTime } from '../../../lib/dates';
import { getNow } from '../../../lib/serverClock';
import { DateField, FieldPair, FormTextField, Notice, useFormat } from '../../../ui';
import {
  type EventContent,
  type EventFormValues,
  type EventTimes,
  getStart,
  MAX_LENGTHS,
  moveStart,
} from '../eventForm';

const TIME_FIELD_NAMES = ['startDate', 'startTime', 'endDate', 'endTime'] as const;

interface EventFieldsProps {
  form: UseFormReturn<EventFormValues, unknown, EventContent>;
  /** A request must start in the future. */
  isRequest: boolean;
}

export function EventFields({ form, isRequest }: EventFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone, getToday } = useFormat();
  const { control, formState } = form;
  const [startDate, startTime, endDate, endTime] = useWatch({ control, name: TIME_FIELD_NAMES });
  const times = { startDate, startTime, endDate, endTime };
  const now = getNow();
  const isPhoneInOtherZone = toWallTime(now, timeZone).getTime() !== now.getTime();

  function setTimes(newTimes: EventTimes): void {
    TIME_FIELD_NAMES.forEach(name => form.setValue(name, newTimes[name], { shouldDirty: true }));
    void form.trigger(TIME_FIELD_NAMES);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('events.form.title')}
        placeholder={t('events.form.titlePlaceholder')}
        maxLength={MAX_LENGTHS.title}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('place')}
      />
      <FormTextField
        control={control}
        name="place"
        label={t('events.form.place')}
        maxLength={MAX_LENGTHS.place}
        returnKeyType="done"
      />
      <FieldPair>
        <DateField
          label={t('events.form.startDate')}
          value={startDate}
          minimumDate={isRequest ? getToday() : undefined}
          onChange={value => setTimes(moveStart(times, { startDate: value }, timeZone))}
        />
        <DateField
          mode="time"
          label={t('events.form.startTime')}
          value={startTime}
          error={formState.errors.startTime?.message}
          onChange={value => setTimes(moveStart(times, { startTime: value }, timeZone))}
        />
      </FieldPair>
      <FieldPair>
        <DateField
          label={t('events.form.endDate')}
          value={endDate}
          minimumDate={startDate}
          onChange={value => setTimes({ ...times, endDate: value })}
        />
        <DateField
          mode="time"
          label={t('events.form.endTime')}
          value={endTime}
          error={formState.errors.endTime?.message}
          onChange={value => setTimes({ ...times, endTime: value })}
        />
      </FieldPair>
      {isPhoneInOtherZone && <Notice tone="info" icon="earth" message={t('events.form.timeZone', { timeZone })} />}
      {!isRequest && getStart(times, timeZone) <= now && <Notice tone="info" message={t('events.form.pastEvent')} />}
      <FormTextField
        multiline
        control={control}
        name="description"
        label={t('events.form.description')}
        maxLength={MAX_LENGTHS.description}
      />
    </>
  );
}
