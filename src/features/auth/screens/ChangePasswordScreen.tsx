import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { useServices } from '../../../services';
import {
  DiscardGuard,
  FormTextField,
  Header,
  Notice,
  Screen,
  ScrollContent,
  SubmitFooter,
  useSubmission,
  useToast,
} from '../../../ui';
import { changePassword } from '../changePassword';
import { NewPasswordField, PasswordField } from '../components/passwordFields';
import { createNewPasswordRule, createPasswordRule } from '../rules';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const toast = useToast();
  const schema = z.object({ currentPassword: createPasswordRule(t), newPassword: createNewPasswordRule(t) });
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const submission = useSubmission(async (values: z.output<typeof schema>) => {
    await changePassword(services, values);
    toast.showSuccess(t('auth.change.saved'));
  });
  const submitForm = handleSubmit(submission.submit);

  const footer = <SubmitFooter submission={submission} label={t('auth.savePassword')} onPress={submitForm} />;
  return (
    <Screen header={<Header title={t('auth.change.title')} />} footer={footer}>
      <ScrollContent>
        <FormTextField
          component={PasswordField}
          control={control}
          name="currentPassword"
          label={t('auth.change.currentPassword')}
          hint={t('auth.change.forgotHint')}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('newPassword')}
        />
        <FormTextField
          component={NewPasswordField}
          control={control}
          name="newPassword"
          label={t('auth.newPassword')}
          returnKeyType="done"
          onSubmitEditing={() => submitForm()}
        />
        <Notice tone="neutral" message={t('auth.change.hint')} />
      </ScrollContent>
      <DiscardGuard isDirty={formState.isDirty} isSaved={submission.isSaved} />
    </Screen>
  );
}
