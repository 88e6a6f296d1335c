import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AppError } from '../lib/AppError';

/** An error's `details` are available to its text, and so is `minutes` when it says when to retry. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    error => {
      const defaultValue = t('errors.unknown');
      if (!(error instanceof AppError)) {
        return defaultValue;
      }
      const minutes = Math.ceil(Number(error.details.retryAfterSeconds ?? 0) / 60);
      return t(`errors.${error.code}`, { defaultValue, replace: { ...error.details, minutes } });
    },
    [t],
  );
}
