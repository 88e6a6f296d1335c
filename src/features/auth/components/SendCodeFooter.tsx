import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice } from '../../../ui';
import { getRetrySeconds } from '../signIn';
import type { CodeRequest } from '../useCodeRequest';
import { formatCountdown } from '../useLimitedSubmission';

export function SendCodeFooter({ request, onPress }: { request: CodeRequest; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const secondsLeft = getRetrySeconds(request.error);
  return (
    <>
      <ErrorNotice error={request.error} />
      <Button
        label={secondsLeft > 0 ? t('auth.retryIn', { time: formatCountdown(secondsLeft) }) : t('auth.sendCode')}
        isDisabled={secondsLeft > 0}
        isBusy={request.isBusy}
        onPress={onPress}
      />
    </>
  );
}
