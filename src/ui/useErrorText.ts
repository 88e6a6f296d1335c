import mapValues from 'lodash/mapValues';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AppError } from '../lib/AppError';
import { formatPercent } from '../lib/money';
import { type Format, useFormat } from './useFormat';

/** An error's `details` are available to its text, and so is `minutes` when it says when to retry. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return useCallback(
    error => {
      const defaultValue = t('errors.unknown');
      if (!(error instanceof AppError)) {
        return defaultValue;
      }
      const minutes = Math.ceil(Number(error.details.retryAfterSeconds ?? 0) / 60);
      const details = mapValues(error.details, (value, key) => formatDetail(format, key, value));
      return t(`errors.${error.code}`, { defaultValue, replace: { ...details, minutes } });
    },
    [t, format],
  );
}

/** A `...Paise` detail becomes money, a `...BasisPoints` detail a percentage, and a `...Date` detail a date. */
function formatDetail({ formatMoney, formatDate }: Format, key: string, value: unknown): unknown {
  if (typeof value === 'string' && key.endsWith('Date')) {
    return formatDate(value);
  }
  if (typeof value === 'number' && key.endsWith('Paise')) {
    return formatMoney(value);
  }
  return typeof value === 'number' && key.endsWith('BasisPoints') ? formatPercent(value) : value;
}
