import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import type { ScreenProps } from '../../../lib/routes';
import {
  Column,
  createPhoneRule,
  createRequiredTextRule,
  DiscardGuard,
  FormTextField,
  Header,
  NameField,
  Screen,
  ScrollContent,
  Section,
} from '../../../ui';
import { CredentialFields } from '../components/CredentialFields';
import { GroupFields } from '../components/GroupFields';
import { SendCodeFooter } from '../components/SendCodeFooter';
import { NewPasswordField } from '../components/passwordFields';
import { createGroupRules, createNewPasswordRule } from '../rules';
import type { Role } from '../signIn';
import { useCodeRequest } from '../useCodeRequest';

const FIELD_ORDER = ['joinCode', 'groupName', 'branch', 'name', 'phone', 'password'] as const;

export function RegisterScreen({ route }: ScreenProps<'Register'>): ReactElement {
  const linkedJoinCode = route.params?.joinCode;
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [role, setRole] = useState<Role>('member');
  const schema = z.object({
    ...createGroupRules(t, role),
    name: createRequiredTextRule(t('auth.register.nameRequired')),
    phone: createPhoneRule(t),
    password: createNewPasswordRule(t),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    // The default focus follows mount order, and the group fields mount last after a change of `role`.
    shouldFocusError: false,
    defaultValues: { joinCode: linkedJoinCode ?? '', groupName: '', branch: '', name: '', phone: '', password: '' },
  });
  const { control, handleSubmit, setFocus, setValue, formState } = form;
  const request = useCodeRequest(useWatch({ control, name: 'phone' }));
  const submitForm = handleSubmit(
    ({ name, phone, password, ...group }) =>
      request.submit({ purpose: 'register', role, name, phone, password, group }),
    errors => setFocus(FIELD_ORDER.find(name => errors[name]) ?? 'name'),
  );

  // A join link can arrive while the form is open.
  useEffect(() => {
    if (linkedJoinCode) {
      setRole('member');
      setValue('joinCode', linkedJoinCode, { shouldValidate: true });
    }
  }, [linkedJoinCode, setValue]);

  return (
    <Screen
      header={<Header title={t('auth.register.title')} />}
      footer={<SendCodeFooter request={request} onPress={submitForm} />}
    >
      <ScrollContent>
        <FormProvider {...form}>
          <GroupFields
            role={role}
            onRoleChange={setRole}
            returnKeyType="next"
            onSubmitEditing={() => setFocus('name')}
          />
          <Section title={t('auth.register.aboutYou')}>
            <Column $gap="md">
              <FormTextField
                component={NameField}
                control={control}
                name="name"
                label={t('auth.register.name')}
                autoComplete="name"
                returnKeyType="next"
                onSubmitEditing={() => setFocus('phone')}
              />
              <CredentialFields passwordComponent={NewPasswordField} onSubmit={submitForm} />
            </Column>
          </Section>
        </FormProvider>
      </ScrollContent>
      {/* The later steps replace this screen, which discards nothing. */}
      <DiscardGuard isDirty={formState.isDirty && isFocused} isSaved={false} />
    </Screen>
  );
}
