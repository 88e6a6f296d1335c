import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parsePhone } from '../../../lib/phone';
import { Button, ErrorNotice } from '../../../ui';
import { type Attempt, beginAttempt, getRetrySeconds } from '../signIn';
import { formatCountdown, useLimitedSubmission } from '../useLimitedSubmission';

interface CodeRequest {
  submit(attempt: Attempt): Promise<void>;
  isBusy: boolean;
  error: unknown;
}

/** Sends the code and opens Code entry. A refusal applies only while `phoneText` is the number that was refused. */
export function useCodeRequest(phoneText: string): CodeRequest {
  const navigation = useNavigation();
  const [submittedPhone, setSubmittedPhone] = useState<string | null>(null);
  const { submit, isBusy, error } = useLimitedSubmission(async (attempt: Attempt) => {
    setSubmittedPhone(attempt.phone);
    await beginAttempt(attempt);
    navigation.navigate('CodeEntry');
  });
  return { submit, isBusy, error: error && parsePhone(phoneText) === submittedPhone ? error : null };
}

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
