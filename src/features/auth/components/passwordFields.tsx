import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../../../ui';

const MAX_PASSWORD_LENGTH = 128;

export function PasswordField(props: TextFieldProps): ReactElement {
  return <TextField secureTextEntry autoComplete="current-password" maxLength={MAX_PASSWORD_LENGTH} {...props} />;
}

export function NewPasswordField(props: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  return <PasswordField autoComplete="new-password" hint={t('auth.passwordHint')} {...props} />;
}
