import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MatchOutcome, Proof } from '../../../api';
import { Button, ErrorNotice, Notice, useFormat, useSubmission } from '../../../ui';
import { type Statement, useConfirmCredit } from '../api';

export interface CreditActionProps {
  statement: Statement;
  creditIndex: number;
  onSave(result: MatchOutcome): void;
}

/** Offers a payment that is already in the books as the credit's owner. */
export function LikelyProofCard({ proof, ...props }: CreditActionProps & { proof: Proof }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatShortDate } = useFormat();
  const confirmation = useConfirmCredit(props.statement, props.creditIndex);
  const { submit, isBusy, error } = useSubmission(async () => props.onSave(await confirmation.mutateAsync(proof)));
  const isVerified = proof.status === 'verified';
  const values = {
    name: proof.memberName,
    amount: formatMoney(proof.amountPaise),
    date: formatShortDate(proof.paidOn),
  };
  return (
    <>
      <Notice
        tone="info"
        icon="account-question-outline"
        title={t('bankMatching.likelyTitle')}
        message={t(isVerified ? 'bankMatching.likelyVerified' : 'bankMatching.likelySubmitted', values)}
      />
      <ErrorNotice error={error} />
      <Button
        label={t(isVerified ? 'bankMatching.samePayment' : 'bankMatching.samePaymentVerify', values)}
        isBusy={isBusy}
        onPress={() => submit()}
      />
    </>
  );
}
