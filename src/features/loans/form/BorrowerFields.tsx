import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentedControl, Text } from '../../../ui';
import { MemberField } from '../../organizations';
import type { LoanFormControl } from './loanForm';

/** An admin's choice of borrower, and of a new or a running loan. */
export function BorrowerFields({ control }: { control: LoanFormControl }): ReactElement {
  const { t } = useTranslation();
  const { field: isOpening } = useController({ control, name: 'isOpening' });
  const borrower = useController({ control, name: 'borrowerUserId' });
  return (
    <>
      <SegmentedControl
        label={t('loans.form.kind')}
        choices={[
          { value: false, label: t('loans.form.new.label') },
          { value: true, label: t('loans.form.opening.label') },
        ]}
        value={isOpening.value}
        onChange={isOpening.onChange}
      />
      {isOpening.value && (
        <Text variant="secondary" color="secondaryText">
          {t('loans.form.opening.intro')}
        </Text>
      )}
      <MemberField
        label={t('loans.form.borrower')}
        value={borrower.field.value}
        error={borrower.fieldState.error?.message}
        isEligible={member => member.status === 'active'}
        onChange={borrower.field.onChange}
      />
    </>
  );
}
