import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, GroupNameFields, JoinCodeField, SegmentedControl } from '../../../ui';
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
  const { control } = useFormContext<GroupValues>();
  return (
    <>
      <SegmentedControl
        label={t('auth.register.purpose')}
        choices={ROLES.map(value => ({ value, label: t(`auth.register.role.${value}`) }))}
        value={role}
        onChange={onRoleChange}
      />
      {role === 'member' ? (
        <FormTextField
          component={JoinCodeField}
          control={control}
          name="joinCode"
          label={t('organizations.joinCode')}
          hint={t('organizations.join.codeHint')}
          {...lastFieldProps}
        />
      ) : (
        <GroupNameFields nameKey="groupName" nameHint={t('auth.register.groupNameHint')} {...lastFieldProps} />
      )}
    </>
  );
}
