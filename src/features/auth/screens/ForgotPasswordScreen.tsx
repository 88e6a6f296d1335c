import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import type { ScreenProps } from '../../../lib/routes';
import { createPhoneRule, FormTextField, Header, PhoneField, Screen, ScrollContent } from '../../../ui';
import { SendCodeFooter } from '../components/SendCodeFooter';
import { StepIntro } from '../components/StepIntro';
import { useCodeRequest } from '../useCodeRequest';

export function ForgotPasswordScreen({ route: { params } }: ScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ phone: createPhoneRule(t) })),
    defaultValues: { phone: params.phone },
  });
  const request = useCodeRequest(useWatch({ control, name: 'phone' }));
  const submitForm = handleSubmit(({ phone }) =>
    request.submit({ purpose: 'password_reset', role: params.role, phone }),
  );

  return (
    <Screen header={<Header />} footer={<SendCodeFooter request={request} onPress={submitForm} />}>
      <ScrollContent>
        <StepIntro icon="lock-reset" title={t('auth.reset.title')} message={t('auth.reset.hint')} />
        <FormTextField
          component={PhoneField}
          control={control}
          name="phone"
          label={t('auth.phone')}
          returnKeyType="send"
          onSubmitEditing={() => submitForm()}
        />
      </ScrollContent>
    </Screen>
  );
}
