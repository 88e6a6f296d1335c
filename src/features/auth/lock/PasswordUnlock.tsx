import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { useTheme } from 'styled-components/native';
import * as z from 'zod/mini';
import { getErrorCode } from '../../../lib/AppError';
import { useServices } from '../../../services';
import {
  type Action,
  Button,
  FormTextField,
  HeaderBar,
  Screen,
  ScrollContent,
  useErrorText,
  useSubmission,
  useToast,
} from '../../../ui';
import { LogOutDialog } from '../components/LogOutDialog';
import { StepIntro } from '../components/StepIntro';
import { PasswordField } from '../components/passwordFields';
import { createPasswordRule } from '../rules';
import { enableLock, unlockWithPassword } from './actions';

interface PasswordUnlockProps {
  reason: 'chosen' | 'exhausted' | 'unavailable';
  scanAction?: Action;
}

export function PasswordUnlock({ reason, scanAction }: PasswordUnlockProps): ReactElement {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const services = useServices();
  const toast = useToast();
  const getErrorText = useErrorText();
  const [isLoggingOut, setIsLoggingOut] = useState(false);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ password: createPasswordRule(t) })),
    defaultValues: { password: '' },
  });
  const { submit, isBusy } = useSubmission(async ({ password }: { password: string }) => {
    try {
      await unlockWithPassword(services, password);
    } catch (error) {
      if (getErrorCode(error) === 'lock_attempts_exhausted') {
        // This screen has closed with the session.
        toast.showError(error);
      }
      setError('password', { message: getErrorText(error) });
      throw error;
    }
    if (reason === 'unavailable') {
      const prompt = { title: t('auth.lock.enablePrompt'), cancelLabel: t('common.cancel') };
      await enableLock(services, prompt).catch(toast.showError);
    }
  });
  const submitForm = handleSubmit(submit);

  return (
    <Screen
      header={<HeaderBar />}
      footer={<Button label={t('auth.lock.unlock')} isBusy={isBusy} onPress={submitForm} />}
    >
      {/* The covered screen may have set a light status bar. */}
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <ScrollContent>
        <StepIntro icon="lock-outline" title={t('auth.lock.title')} message={t(`auth.lock.passwordReason.${reason}`)} />
        <FormTextField
          component={PasswordField}
          control={control}
          name="password"
          label={t('auth.password')}
          returnKeyType="go"
          onSubmitEditing={() => submitForm()}
        />
        {scanAction && <Button variant="tonal" {...scanAction} />}
        <Button variant="text" label={t('auth.lock.forgotPassword')} onPress={() => setIsLoggingOut(true)} />
      </ScrollContent>
      {isLoggingOut && <LogOutDialog onClose={() => setIsLoggingOut(false)} />}
    </Screen>
  );
}
