import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { getErrorCode } from '../../../lib/AppError';
import { formatPhone } from '../../../lib/phone';
import {
  Button,
  ErrorNotice,
  FormTextField,
  Header,
  Screen,
  ScrollContent,
  useSubmission,
  useToast,
} from '../../../ui';
import { StepIntro } from '../components/StepIntro';
import { NewPasswordField } from '../components/passwordFields';
import { createNewPasswordRule } from '../rules';
import { type Attempt, type Grant, resetPassword, useSignIn } from '../signIn';
import { useRestartFlow } from '../useRestartFlow';

export function SetNewPasswordScreen(): ReactElement | null {
  const { attempt, grant } = useSignIn();
  return attempt && grant && <NewPasswordForm attempt={attempt} grant={grant} />;
}

function NewPasswordForm({ attempt, grant }: { attempt: Attempt; grant: Grant }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const restartFlow = useRestartFlow();
  const params = { role: attempt.role, phone: formatPhone(attempt.phone) };
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ password: createNewPasswordRule(t) })),
    defaultValues: { password: '' },
  });
  const { submit, isBusy, error } = useSubmission(async ({ password }: { password: string }) => {
    await resetPassword(grant, password);
    toast.showSuccess(t('auth.reset.saved'));
    restartFlow('PhoneEntry', params);
  });
  const submitForm = handleSubmit(submit);
  const restartAction = { label: t('auth.reset.restart'), onPress: () => restartFlow('ForgotPassword', params) };

  return (
    <Screen header={<Header />} footer={<Button label={t('auth.savePassword')} isBusy={isBusy} onPress={submitForm} />}>
      <ScrollContent>
        <StepIntro
          icon="lock-outline"
          title={t('auth.reset.newPasswordTitle')}
          message={t('auth.reset.newPasswordHint', { phone: params.phone })}
        />
        <FormTextField
          autoFocus
          component={NewPasswordField}
          control={control}
          name="password"
          label={t('auth.newPassword')}
          returnKeyType="done"
          onSubmitEditing={() => submitForm()}
        />
        <ErrorNotice error={error} action={getErrorCode(error) === 'reset_token_invalid' ? restartAction : undefined} />
      </ScrollContent>
    </Screen>
  );
}
