import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import type { ScreenProps } from '../../../lib/routes';
import {
  Button,
  createPhoneRule,
  ErrorNotice,
  FormTextField,
  Header,
  Screen,
  ScrollContent,
  useSubmission,
} from '../../../ui';
import { sendLoginCode } from '../api';
import { StepIntro } from '../components/StepIntro';

export function PhoneEntryScreen({ route }: ScreenProps<'PhoneEntry'>): ReactElement {
  const { role } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const schema = z.object({
    phone: createPhoneRule(t),
    password: z.string().check(z.minLength(1, t('auth.passwordRequired'))),
  });
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { phone: '', password: '' },
  });
  const { submit, isBusy, error } = useSubmission(async (values: z.output<typeof schema>) => {
    await sendLoginCode({ ...values, role });
    navigation.navigate('CodeEntry');
  });
  const submitForm = handleSubmit(submit);

  return (
    <Screen header={<Header />} footer={<Button label={t('auth.sendCode')} isBusy={isBusy} onPress={submitForm} />}>
      <ScrollContent>
        <StepIntro
          icon={role === 'admin' ? 'shield-account-outline' : 'account-outline'}
          title={t(`auth.login.${role}`)}
          message={t('auth.loginHint')}
        />
        <FormTextField
          control={control}
          name="phone"
          label={t('auth.phone')}
          placeholder="98765 43210"
          keyboardType="phone-pad"
          autoComplete="tel"
          maxLength={24}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormTextField
          secureTextEntry
          control={control}
          name="password"
          label={t('auth.password')}
          autoComplete="current-password"
          maxLength={128}
          returnKeyType="send"
          onSubmitEditing={() => submitForm()}
        />
        <ErrorNotice error={error} />
      </ScrollContent>
    </Screen>
  );
}
