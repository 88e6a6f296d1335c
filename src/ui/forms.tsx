import type { TFunction } from 'i18next';
import type { ComponentType, ReactElement } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import * as z from 'zod/mini';
import { parsePhone } from '../lib/phone';
import { parseAmount, toAsciiDigits } from '../lib/typedAmount';
import { DateField, type DateFieldProps } from './DateField';
import { TextField, type TextFieldProps } from './TextField';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** Binds a `TextField`, or a `component` with the same props such as `AmountField`, to a form value. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  component: Component = TextField,
  ...props
}: Binding<Values, Output> & TextFieldProps & { component?: ComponentType<TextFieldProps> }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Component
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      submitBehavior={props.returnKeyType === 'next' ? 'submit' : undefined}
      {...props}
    />
  );
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & Omit<DateFieldProps, 'value' | 'onChange'>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return <DateField value={field.value} error={fieldState.error?.message} onChange={field.onChange} {...props} />;
}

type TextRule<Output> = z.ZodMiniType<Output, string>;

function createParsingRule<Output>(
  parseText: (text: string) => Output | null,
  getMessage: (text: string) => string,
): TextRule<Output> {
  return z.pipe(
    z.string(),
    z.transform((text, context) => {
      const value = parseText(text);
      if (value === null) {
        context.issues.push({ code: 'custom', input: text, message: getMessage(text) });
        return z.NEVER;
      }
      return value;
    }),
  );
}

/** Typed rupees to paise. */
export function createAmountRule(t: TFunction): TextRule<number> {
  return createParsingRule(
    text => parseAmount(text).paise ?? null,
    text => t(`common.amountError.${parseAmount(text).error ?? 'malformed'}`),
  );
}

/** A number with up to two decimals, zero included, to hundredths: a percentage to basis points, or rupees to paise. */
export function createDecimalRule(message: string): TextRule<number> {
  return createParsingRule(
    text => {
      const { paise, error } = parseAmount(text);
      return error === 'zero' ? 0 : (paise ?? null);
    },
    () => message,
  );
}

/** A whole number, zero included. */
export function createCountRule(message: string): TextRule<number> {
  return createParsingRule(
    text => (/^\d{1,9}$/.test(toAsciiDigits(text).trim()) ? Number(toAsciiDigits(text)) : null),
    () => message,
  );
}

/** A typed mobile number to E.164. */
export function createPhoneRule(t: TFunction): TextRule<string> {
  return createParsingRule(parsePhone, () => t('common.phoneInvalid'));
}

export function createRequiredTextRule(message: string): TextRule<string> {
  return z.string().check(z.trim(), z.minLength(1, message));
}

/** Blank text becomes null. */
export const optionalTextRule: TextRule<string | null> = z.pipe(
  z.string(),
  z.transform(text => text.trim() || null),
);
