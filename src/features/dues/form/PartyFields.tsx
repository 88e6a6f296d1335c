import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useActiveMembership } from '../../../session';
import { Field, SegmentedControl } from '../../../ui';
import { MemberField, MultiMemberField } from '../../organizations';
import { SCOPES } from './dueForm';
import type { DueFormControl } from './useDuePreview';

/** Who owes whom. A member who is not an admin is always the debtor, and chooses only the creditor. */
export function PartyFields({ control }: { control: DueFormControl }): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useActiveMembership();
  const { field: scope } = useController({ control, name: 'scope' });
  const selection = useController({ control, name: 'selectedUserIds' });
  const debtor = useController({ control, name: 'debtorUserId' });
  const creditor = useController({ control, name: 'creditorUserId' });
  const selectionError = selection.fieldState.error?.message;
  return (
    <>
      {isAdmin && (
        <Field
          label={t('dues.form.scopeLabel')}
          hint={t(`dues.form.scopeHint.${scope.value}`)}
          error={scope.value === 'all' ? selectionError : undefined}
        >
          <SegmentedControl
            label={t('dues.form.scopeLabel')}
            choices={SCOPES.map(value => ({ value, label: t(`dues.form.scope.${value}`) }))}
            value={scope.value}
            onChange={scope.onChange}
          />
        </Field>
      )}
      {scope.value === 'selected' && (
        <MultiMemberField
          label={t('dues.form.members')}
          value={selection.field.value}
          error={selectionError}
          onChange={selection.field.onChange}
        />
      )}
      {scope.value === 'between' && isAdmin && (
        <MemberField
          label={t('dues.form.debtor')}
          value={debtor.field.value}
          error={debtor.fieldState.error?.message}
          isEligible={member => member.status === 'active'}
          onChange={debtor.field.onChange}
        />
      )}
      {scope.value === 'between' && (
        <MemberField
          label={t(isAdmin ? 'dues.form.creditor' : 'dues.form.ownCreditor')}
          value={creditor.field.value}
          error={creditor.fieldState.error?.message}
          isEligible={member => member.status === 'active' && member.userId !== debtor.field.value}
          onChange={creditor.field.onChange}
        />
      )}
    </>
  );
}
