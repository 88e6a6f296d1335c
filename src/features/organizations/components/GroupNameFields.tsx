import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createRequiredTextRule, FormTextField, optionalTextRule } from '../../../ui';

const MAX_NAME_LENGTH = 80;

export const createGroupNameRules = (t: TFunction, isBranchRequired = false) => ({
  name: createRequiredTextRule(t('organizations.nameRequired')),
  branch: isBranchRequired ? createRequiredTextRule(t('organizations.branchRequired')) : optionalTextRule,
});

interface GroupNameFieldsProps {
  isBranchRequired?: boolean;
  /** The keyboard action of the last field. */
  returnKeyType: 'next' | 'done';
  onSubmitEditing(): void;
}

/** Needs a `FormProvider` whose values include `name` and `branch`. */
export function GroupNameFields({ isBranchRequired, ...lastFieldProps }: GroupNameFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<{ name: string; branch: string }>();
  const sharedProps = { control, maxLength: MAX_NAME_LENGTH, autoCapitalize: 'words' } as const;
  return (
    <>
      <FormTextField
        {...sharedProps}
        name="name"
        label={t('organizations.groupName')}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('branch')}
      />
      <FormTextField
        {...sharedProps}
        {...lastFieldProps}
        name="branch"
        label={t(isBranchRequired ? 'organizations.branch' : 'organizations.optionalBranch')}
        hint={t('organizations.branchHint')}
      />
    </>
  );
}
