import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../../lib/AppError';
import { formatPhone } from '../../../lib/phone';
import { useServices } from '../../../services';
import { type Action, Button, ErrorNotice, Header, Notice, Screen, ScrollContent, useToast } from '../../../ui';
import { CodeInput } from '../components/CodeInput';
import { StepIntro } from '../components/StepIntro';
import { CODE_LENGTH } from '../rules';
import { type Attempt, sendCode, submitCode, useSignIn } from '../signIn';
import { formatCountdown, useLimitedSubmission } from '../useLimitedSubmission';
import { useRestartFlow } from '../useRestartFlow';

export function CodeEntryScreen(): ReactElement | null {
  const { attempt, resendAfterSeconds } = useSignIn();
  return attempt && <CodeForm attempt={attempt} resendAfterSeconds={resendAfterSeconds} />;
}

function CodeForm({ attempt, resendAfterSeconds }: { attempt: Attempt; resendAfterSeconds: number }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const toast = useToast();
  const restartFlow = useRestartFlow();
  const [code, setCode] = useState('');
  // A lockout revokes the code, so only a resend shows the input again.
  const [isCodeRevoked, setIsCodeRevoked] = useState(false);
  const { submit, isBusy, error, secondsLeft, restartCountdown } = useLimitedSubmission(
    (sendRequest: () => Promise<void>) => sendRequest(),
    resendAfterSeconds,
  );
  const phone = formatPhone(attempt.phone);

  async function checkCode(fullCode: string): Promise<void> {
    try {
      const nextRoute = await submitCode(services, attempt, fullCode);
      if (nextRoute) {
        restartFlow(nextRoute);
      }
    } catch (caughtError) {
      const errorCode = getErrorCode(caughtError);
      setIsCodeRevoked(errorCode === 'code_locked');
      if (errorCode === 'code_wrong' || errorCode === 'code_expired') {
        setCode('');
      }
      throw caughtError;
    }
  }

  async function resendCode(): Promise<void> {
    restartCountdown(await sendCode(attempt));
    setCode('');
    setIsCodeRevoked(false);
    toast.showSuccess(t('auth.resent'));
  }

  function handleChange(newCode: string): void {
    setCode(newCode);
    if (newCode.length === CODE_LENGTH && newCode !== code) {
      void submit(() => checkCode(newCode));
    }
  }

  // The server has consumed the code when it gives these refusals, so the flow continues elsewhere.
  const exitActions: Partial<Record<string, Action>> = {
    phone_registered: {
      label: t('auth.logIn'),
      onPress: () => restartFlow('PhoneEntry', { role: attempt.role, phone }),
    },
    phone_unregistered: { label: t('auth.register.title'), onPress: () => restartFlow('Register') },
  };
  const exitAction = exitActions[getErrorCode(error) ?? ''];
  const resendProps = {
    label: secondsLeft > 0 ? t('auth.resendIn', { time: formatCountdown(secondsLeft) }) : t('auth.resend'),
    isDisabled: secondsLeft > 0 || isBusy,
    onPress: () => submit(resendCode),
  };
  const continueProps = {
    label: t('common.continue'),
    isDisabled: code.length < CODE_LENGTH,
    onPress: () => submit(() => checkCode(code)),
  };
  const canEnterCode = !isCodeRevoked && !exitAction;

  return (
    <Screen
      header={<Header />}
      footer={<Button isBusy={isBusy} {...(exitAction ?? (isCodeRevoked ? resendProps : continueProps))} />}
    >
      <ScrollContent>
        {isCodeRevoked ? (
          <StepIntro
            icon="timer-lock-outline"
            title={t('auth.lockoutTitle')}
            message={t('auth.lockoutHint', { phone })}
          />
        ) : (
          <StepIntro icon="message-text-outline" title={t('auth.codeTitle')} message={t('auth.codeHint', { phone })} />
        )}
        {canEnterCode && (
          <CodeInput value={code} hasError={getErrorCode(error) === 'code_wrong' && !code} onChange={handleChange} />
        )}
        <ErrorNotice error={error} />
        {isCodeRevoked && !error && <Notice tone="info" message={t('auth.lockoutEnded')} />}
        {canEnterCode && <Button variant="text" {...resendProps} />}
      </ScrollContent>
    </Screen>
  );
}
