import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, SegmentedControl } from '../../../ui';
import { MAX_NAME_LENGTH } from '../rules';
import type { GroupValues, Role } from '../signIn';

const ROLES: Role[] = ['member', 'admin'];

interface GroupFieldsProps {
  role: Role;
  onRoleChange(role: Role): void;
  /** The keyboard action of the last field. */
  returnKeyType: 'next' | 'done';
  onSubmitEditing(): void;
}

/** The group to join or create. Needs a `FormProvider` whose values include `GroupValues`. */
export function GroupFields({ role, onRoleChange, ...lastFieldProps }: GroupFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<GroupValues>();
  return (
    <>
      <SegmentedControl
        label={t('auth.register.purpose')}
        choices={ROLES.map(value => ({ value, label: t(`auth.register.role.${value}`) }))}
        value={role}
        onChange={onRoleChange}
      />
      {role === 'member' && (
        <FormTextField
          control={control}
          name="joinCode"
          label={t('auth.register.joinCode')}
          hint={t('auth.register.joinCodeHint')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          maxLength={32}
          {...lastFieldProps}
        />
      )}
      {role === 'admin' && (
        <>
          <FormTextField
            control={control}
            name="groupName"
            label={t('auth.register.groupName')}
            hint={t('auth.register.groupNameHint')}
            autoCapitalize="words"
            maxLength={MAX_NAME_LENGTH}
            returnKeyType="next"
            onSubmitEditing={() => setFocus('branch')}
          />
          <FormTextField
            control={control}
            name="branch"
            label={t('auth.register.branch')}
            autoCapitalize="words"
            maxLength={MAX_NAME_LENGTH}
            {...lastFieldProps}
          />
        </>
      )}
    </>
  );
}
