import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useTheme } from 'styled-components/native';
import { type CalendarDate, toInstant, toWallTime } from '../lib/dates';
import { getNow } from '../lib/serverClock';
import { useServices } from '../services';
import { type FieldProps, PickerField } from './Field';
import type { IconName } from './Icon';
import { useFormat } from './useFormat';

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export interface DateFieldProps extends FieldProps {
  mode?: 'date' | 'time';
  /** YYYY-MM-DD or HH:mm, and empty when there is none. */
  value: string;
  onChange(value: string): void;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  icon?: IconName;
}

export function DateField({ mode = 'date', value, onChange, ...props }: DateFieldProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { DatePicker } = useServices();
  const { scheme } = useTheme();
  const { formatDate, formatTime, getToday, timeZone } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const toOptionalDate = (date?: CalendarDate): Date | undefined => (date ? toWallTime(date, timeZone) : undefined);
  const formatValue = (): string =>
    mode === 'date' ? formatDate(value) : formatTime(toInstant(getToday(), value, timeZone));
  return (
    <>
      <PickerField
        icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
        {...props}
        text={value ? formatValue() : null}
        placeholder={t('common.choose')}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <DatePicker
          mode={mode}
          value={value ? parse(value, VALUE_PATTERNS[mode], getNow()) : toWallTime(getNow(), timeZone)}
          minimumDate={toOptionalDate(props.minimumDate)}
          maximumDate={toOptionalDate(props.maximumDate)}
          locale={i18n.language}
          colorScheme={scheme}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onCancel={() => setIsOpen(false)}
          onConfirm={date => {
            setIsOpen(false);
            onChange(format(date, VALUE_PATTERNS[mode]));
          }}
        />
      )}
    </>
  );
}
