import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import type { ScreenProps } from '../../../lib/routes';
import { Button, createPhoneRule, FormTextField, Header, PhoneField, Screen, ScrollContent } from '../../../ui';
import { SendCodeFooter, useCodeRequest } from '../components/SendCodeFooter';
import { StepIntro } from '../components/StepIntro';
import { PasswordField } from '../components/passwordFields';
import { createPasswordRule } from '../rules';

export function PhoneEntryScreen({ route }: ScreenProps<'PhoneEntry'>): ReactElement {
  const { role } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(z.object({ phone: createPhoneRule(t), password: createPasswordRule(t) })),
    defaultValues: { phone: route.params.phone ?? '', password: '' },
  });
  const phone = useWatch({ control, name: 'phone' });
  const request = useCodeRequest(phone);
  const submitForm = handleSubmit(values => request.submit({ purpose: 'login', role, ...values }));

  return (
    <Screen header={<Header />} footer={<SendCodeFooter request={request} onPress={submitForm} />}>
      <ScrollContent>
        <StepIntro
          icon={role === 'admin' ? 'shield-account-outline' : 'account-outline'}
          title={t(`auth.login.${role}`)}
          message={t('auth.loginHint')}
        />
        <FormTextField
          component={PhoneField}
          control={control}
          name="phone"
          label={t('auth.phone')}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormTextField
          component={PasswordField}
          control={control}
          name="password"
          label={t('auth.password')}
          returnKeyType="send"
          onSubmitEditing={() => submitForm()}
        />
        <Button
          variant="text"
          label={t('auth.forgotPassword')}
          onPress={() => navigation.navigate('ForgotPassword', { role, phone })}
        />
      </ScrollContent>
    </Screen>
  );
}
