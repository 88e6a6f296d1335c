import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { Proof } from '../../../api';
import { AppError } from '../../../lib/AppError';
import { Button, ErrorNotice, Field, Row, useDebouncedValue, useSubmission } from '../../../ui';
import { type AllocationTarget, isCategory, MANUAL_CATEGORIES, TargetChips, useContracts } from '../../dues';
import { MemberField } from '../../organizations';
import { useRecordCredit } from '../api';
import { type CreditActionProps, LikelyProofCard } from './LikelyProofCard';

export function RecordCreditForm({ amount, ...props }: CreditActionProps & { amount: string }): ReactElement {
  const { t } = useTranslation();
  const recording = useRecordCredit(props.statement, props.creditIndex);
  const [id] = useState(() => createUuid());
  const [memberUserId, setMemberUserId] = useState('');
  const [allocationTargets, setAllocationTargets] = useState<AllocationTarget[]>([]);
  const contracts = useContracts(memberUserId);
  // The refusal that named a similar payment of the chosen member. Recording again overrides it.
  const [warning, setWarning] = useState<AppError | null>(null);
  const similarProof = warning?.details.proof as Proof | undefined;
  // The second press of a double tap must not override the warning unread.
  const isNewlyWarned = useDebouncedValue(warning) !== warning;
  const { submit, isBusy, error } = useSubmission(async () => {
    try {
      const confirmDuplicate = warning !== null;
      props.onSave(await recording.mutateAsync({ id, memberUserId, allocationTargets, confirmDuplicate }));
    } catch (caughtError) {
      if (!(caughtError instanceof AppError && caughtError.code === 'similar_payment_exists')) {
        throw caughtError;
      }
      setWarning(caughtError);
    }
  });

  return (
    <>
      <MemberField
        label={t('bankMatching.member')}
        value={memberUserId}
        isEligible={() => true}
        onChange={userId => {
          if (userId !== memberUserId) {
            setAllocationTargets(allocationTargets.filter(isCategory));
          }
          setMemberUserId(userId);
          setWarning(null);
        }}
      />
      <Field label={t('payments.targets')} hint={t('payments.targetsHint')}>
        <Row $wrap $gap="sm" role="group" aria-label={t('payments.targets')}>
          <TargetChips
            categories={MANUAL_CATEGORIES}
            contracts={contracts}
            targets={allocationTargets}
            onChange={setAllocationTargets}
          />
        </Row>
      </Field>
      {similarProof ? <LikelyProofCard {...props} proof={similarProof} /> : <ErrorNotice error={warning} />}
      <ErrorNotice error={error} />
      <Button
        variant={warning ? 'tonal' : 'primary'}
        label={t(warning ? 'bankMatching.recordSeparate' : 'bankMatching.record', { amount })}
        isBusy={isBusy}
        isDisabled={!memberUserId || isNewlyWarned}
        onPress={() => submit()}
      />
    </>
  );
}
