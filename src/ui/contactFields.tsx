import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from './TextField';

const MAX_NAME_LENGTH = 80;
const MAX_PHONE_LENGTH = 24;

/** For the name of a person, a group or a branch. */
export function NameField(props: TextFieldProps): ReactElement {
  return <TextField autoCapitalize="words" autoCorrect={false} maxLength={MAX_NAME_LENGTH} {...props} />;
}

export function PhoneField(props: TextFieldProps): ReactElement {
  return <TextField keyboardType="phone-pad" autoComplete="tel" maxLength={MAX_PHONE_LENGTH} {...props} />;
}
