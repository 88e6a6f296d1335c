import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import type { ScreenProps } from '../../../lib/routes';
import { Button, createPhoneRule, Header, Screen, ScrollContent } from '../../../ui';
import { CredentialFields } from '../components/CredentialFields';
import { SendCodeFooter } from '../components/SendCodeFooter';
import { StepIntro } from '../components/StepIntro';
import { PasswordField } from '../components/passwordFields';
import { createPasswordRule } from '../rules';
import { useCodeRequest } from '../useCodeRequest';

export function PhoneEntryScreen({ route }: ScreenProps<'PhoneEntry'>): ReactElement {
  const { role } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(z.object({ phone: createPhoneRule(t), password: createPasswordRule(t) })),
    defaultValues: { phone: route.params.phone ?? '', password: '' },
  });
  const phone = useWatch({ control: form.control, name: 'phone' });
  const request = useCodeRequest(phone);
  const submitForm = form.handleSubmit(values => request.submit({ purpose: 'login', role, ...values }));

  return (
    <Screen header={<Header />} footer={<SendCodeFooter request={request} onPress={submitForm} />}>
      <ScrollContent>
        <StepIntro
          icon={role === 'admin' ? 'shield-account-outline' : 'account-outline'}
          title={t(`auth.login.${role}`)}
          message={t('auth.loginHint')}
        />
        <FormProvider {...form}>
          <CredentialFields passwordComponent={PasswordField} onSubmit={submitForm} />
        </FormProvider>
        <Button
          variant="text"
          label={t('auth.forgotPassword')}
          onPress={() => navigation.navigate('ForgotPassword', { role, phone })}
        />
      </ScrollContent>
    </Screen>
  );
}
