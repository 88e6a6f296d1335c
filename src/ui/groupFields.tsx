import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { parseJoinCode, parseJoinLink } from '../lib/joinCode';
import { TextField, type TextFieldProps } from './TextField';
import { NameField } from './contactFields';
import { createRequiredTextRule, FormTextField, optionalTextRule } from './forms';

// The input truncates pasted text before `onChangeText` sees it, so this must hold a whole invitation.
const MAX_PASTED_LENGTH = 1000;

export const createJoinCodeRule = (t: TFunction) =>
  z.string().check(
    z.overwrite(text => parseJoinCode(text) ?? ''),
    z.minLength(1, t('organizations.join.codeInvalid')),
  );

export const createGroupNameRules = (t: TFunction, isBranchRequired = false) => ({
  name: createRequiredTextRule(t('organizations.nameRequired')),
  branch: isBranchRequired ? createRequiredTextRule(t('organizations.branchRequired')) : optionalTextRule,
});

/** Keeps only the code of a pasted invitation. */
export function JoinCodeField({ onChangeText, ...props }: TextFieldProps): ReactElement {
  return (
    <TextField
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      maxLength={MAX_PASTED_LENGTH}
      onChangeText={text => onChangeText?.(parseJoinLink(text) ?? text)}
      {...props}
    />
  );
}

interface GroupNameFieldsProps {
  /** The form value that holds the group's name. */
  nameKey?: 'name' | 'groupName';
  nameHint?: string;
  isBranchRequired?: boolean;
  /** The keyboard action of the last field. */
  returnKeyType: 'next' | 'done';
  onSubmitEditing(): void;
}

/** Needs a `FormProvider` whose values include `nameKey` and `branch`. */
export function GroupNameFields(props: GroupNameFieldsProps): ReactElement {
  const { nameKey = 'name', nameHint, isBranchRequired, ...lastFieldProps } = props;
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<Record<typeof nameKey | 'branch', string>>();
  return (
    <>
      <FormTextField
        component={NameField}
        control={control}
        name={nameKey}
        label={t('organizations.groupName')}
        hint={nameHint}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('branch')}
      />
      <FormTextField
        component={NameField}
        control={control}
        name="branch"
        label={t(isBranchRequired ? 'organizations.branch' : 'organizations.optionalBranch')}
        {...lastFieldProps}
      />
    </>
  );
}
