import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useActiveMembership } from '../../../session';
import { Field, SegmentedControl } from '../../../ui';
import { isCategory } from '../../dues';
import { MemberField } from '../../organizations';
import { type PaymentControl, SELECTABLE_DIRECTIONS } from './paymentForm';

/** Who paid whom. Only an admin can name a member other than themselves. */
export function PartyFields({ control }: { control: PaymentControl }): ReactElement {
  const { t } = useTranslation();
  const { userId, isAdmin } = useActiveMembership();
  const { field: member } = useController({ control, name: 'memberUserId' });
  const { field: direction } = useController({ control, name: 'direction' });
  const { field: counterparty, fieldState } = useController({ control, name: 'counterpartyUserId' });
  const { field: targets } = useController({ control, name: 'allocationTargets' });
  const owner = member.value === userId ? 'own' : 'other';
  return (
    <>
      {isAdmin && (
        <MemberField
          label={t('payments.member')}
          value={member.value}
          isEligible={() => true}
          onChange={memberUserId => {
            // The loans and chit tickets that were chosen are the previous member's.
            if (memberUserId !== member.value) {
              targets.onChange(targets.value.filter(isCategory));
            }
            member.onChange(memberUserId);
          }}
        />
      )}
      <Field label={t('payments.directionLabel')}>
        <SegmentedControl
          label={t('payments.directionLabel')}
          choices={SELECTABLE_DIRECTIONS.map(value => ({
            value,
            label: t(
              value === 'from_member' && owner === 'other' ? 'payments.fromAMember' : `payments.direction.${value}`,
            ),
          }))}
          value={direction.value}
          onChange={direction.onChange}
        />
      </Field>
      {(direction.value === 'to_member' || direction.value === 'from_member') && (
        <MemberField
          label={t(`payments.counterparty.${owner}.${direction.value}`)}
          value={counterparty.value}
          error={fieldState.error?.message}
          isEligible={entry => entry.userId !== member.value}
          onChange={counterparty.onChange}
        />
      )}
    </>
  );
}
