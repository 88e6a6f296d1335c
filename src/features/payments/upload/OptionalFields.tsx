import union from 'lodash/union';
import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ContractLabel, DueCategory, DueSummary } from '../../../api';
import { Button, Field, FormTextField, Row } from '../../../ui';
import { TargetChips } from '../../dues';
import type { PaymentControl } from './paymentForm';

/** Offered even with no open due, because a member can pay them in advance. */
const COMMON_TARGETS: DueCategory[] = ['savings', 'fee', 'fine'];

interface OptionalFieldsProps {
  control: PaymentControl;
  dues: DueSummary[];
  contracts: ContractLabel[];
}

/** "What is this for?" and the note, collapsed unless they have values or the payer has a loan or chit ticket. */
export function OptionalFields({ control, dues, contracts }: OptionalFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [direction, note] = useWatch({ control, name: ['direction', 'note'] });
  const { field: targets } = useController({ control, name: 'allocationTargets' });
  const [isExpanded, setIsExpanded] = useState(note !== '' || targets.value.length > 0);
  const hasTargets = direction === 'to_org';
  if (!isExpanded && !(hasTargets && contracts.length > 0)) {
    const label = t(hasTargets ? 'payments.addPurpose' : 'payments.addNote');
    return <Button isCompact variant="text" icon="plus" label={label} onPress={() => setIsExpanded(true)} />;
  }
  const dueCategories = dues.filter(due => !due.contractId).map(due => due.category);
  return (
    <>
      {hasTargets && (
        <Field label={t('payments.targets')} hint={t('payments.targetsHint')}>
          <Row $wrap $gap="sm" role="group" aria-label={t('payments.targets')}>
            <TargetChips
              categories={union(COMMON_TARGETS, dueCategories)}
              contracts={contracts}
              targets={targets.value}
              onChange={targets.onChange}
            />
          </Row>
        </Field>
      )}
      <FormTextField control={control} name="note" label={t('payments.note')} maxLength={500} />
    </>
  );
}
