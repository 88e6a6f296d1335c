import union from 'lodash/union';
import xor from 'lodash/xor';
import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DueCategory, DueSummary } from '../../../api';
import { Button, Chip, Field, FormTextField, Row } from '../../../ui';
import type { PaymentControl } from './paymentForm';

/** Offered even with no open due, because a member can pay them in advance. */
const COMMON_TARGETS: DueCategory[] = ['savings', 'fee', 'fine'];

/** "What is this for?" and the note, collapsed until the user asks for them or they have values. */
export function OptionalFields({ control, dues }: { control: PaymentControl; dues: DueSummary[] }): ReactElement {
  const { t } = useTranslation();
  const [direction, note] = useWatch({ control, name: ['direction', 'note'] });
  const { field: targets } = useController({ control, name: 'allocationTargets' });
  const [isExpanded, setIsExpanded] = useState(note !== '' || targets.value.length > 0);
  const hasTargets = direction === 'to_org';
  if (!isExpanded) {
    const label = t(hasTargets ? 'payments.addPurpose' : 'payments.addNote');
    return <Button isCompact variant="text" icon="plus" label={label} onPress={() => setIsExpanded(true)} />;
  }
  const dueCategories = dues.map(due => due.category);
  return (
    <>
      {hasTargets && (
        <Field label={t('payments.targets')} hint={t('payments.targetsHint')}>
          <Row $wrap $gap="sm" role="group" aria-label={t('payments.targets')}>
            {union(COMMON_TARGETS, dueCategories, targets.value).map(category => (
              <Chip
                key={category}
                role="checkbox"
                label={t(`dues.category.${category}`)}
                isSelected={targets.value.includes(category)}
                onPress={() => targets.onChange(xor(targets.value, [category]))}
              />
            ))}
          </Row>
        </Field>
      )}
      <FormTextField control={control} name="note" label={t('payments.note')} maxLength={500} />
    </>
  );
}
