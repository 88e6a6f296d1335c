import type { ComponentType, ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, PhoneField, type TextFieldProps } from '../../../ui';

interface CredentialFieldsProps {
  passwordComponent: ComponentType<TextFieldProps>;
  onSubmit(): void;
}

/** Needs a `FormProvider` whose values include `phone` and `password`. */
export function CredentialFields({ passwordComponent, onSubmit }: CredentialFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<{ phone: string; password: string }>();
  return (
    <>
      <FormTextField
        component={PhoneField}
        control={control}
        name="phone"
        label={t('auth.phone')}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        component={passwordComponent}
        control={control}
        name="password"
        label={t('auth.password')}
        returnKeyType="send"
        onSubmitEditing={() => onSubmit()}
      />
    </>
  );
}
