import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../lib/phone';
import { useCountdown } from '../../../lib/useCountdown';
import { useServices } from '../../../services';
import { Button, ErrorNotice, Header, Screen, ScrollContent, useSubmission, useToast } from '../../../ui';
import { completeLogin, sendLoginCode, useLoginAttempt } from '../api';
import { CODE_LENGTH, CodeInput } from '../components/CodeInput';
import { StepIntro } from '../components/StepIntro';

export function CodeEntryScreen(): ReactElement | null {
  const { t } = useTranslation();
  const services = useServices();
  const toast = useToast();
  const { attempt, resendAfterSeconds } = useLoginAttempt();
  const [code, setCode] = useState('');
  const [resendSeconds, restartResendTimer] = useCountdown(resendAfterSeconds);
  const verification = useSubmission(async (fullCode: string) => attempt && completeLogin(services, attempt, fullCode));
  const resend = useSubmission(async () => {
    if (attempt) {
      restartResendTimer(await sendLoginCode(attempt));
      setCode('');
      toast.showSuccess(t('auth.resent'));
    }
  });

  function handleChange(newCode: string): void {
    setCode(newCode);
    if (newCode.length === CODE_LENGTH && newCode !== code) {
      void verification.submit(newCode);
    }
  }

  const footer = (
    <Button
      label={t('common.continue')}
      isDisabled={code.length < CODE_LENGTH}
      isBusy={verification.isBusy}
      onPress={() => verification.submit(code)}
    />
  );
  const codeError = code.length === CODE_LENGTH ? verification.error : null;
  return (
    attempt && (
      <Screen header={<Header />} footer={footer}>
        <ScrollContent>
          <StepIntro
            icon="message-text-outline"
            title={t('auth.codeTitle')}
            message={t('auth.codeHint', { phone: formatPhone(attempt.phone) })}
          />
          <CodeInput value={code} hasError={Boolean(codeError)} onChange={handleChange} />
          <ErrorNotice error={codeError ?? resend.error} />
          <Button
            variant="text"
            label={resendSeconds > 0 ? t('auth.resendIn', { time: formatDuration(resendSeconds) }) : t('auth.resend')}
            isDisabled={resendSeconds > 0}
            isBusy={resend.isBusy}
            onPress={resend.submit}
          />
        </ScrollContent>
      </Screen>
    )
  );
}

function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
