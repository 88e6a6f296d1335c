import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MatchOutcome } from '../../../api';
import { useActiveMembership } from '../../../session';
import { usePendingWrites } from '../../../sync';
import { BottomSheet, Button, Column, Notice, Text, useFormat, useToast } from '../../../ui';
import { createEntryOperation } from '../../cashbook';
import type { Statement } from '../api';
import type { UnmatchedCredit } from '../reportLists';
import { CashBookChoices, type EntryChoice } from './CashBookChoices';
import { LikelyProofCard } from './LikelyProofCard';
import { RecordCreditForm } from './RecordCreditForm';

interface CreditSheetProps extends UnmatchedCredit {
  statement: Statement;
  onClose(): void;
}

/** Asks whose money an unmatched credit is. */
export function CreditSheet({ statement, credit, creditIndex, likelyProof, onClose }: CreditSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { formatMoney, formatShortDate } = useFormat();
  const [isRecording, setIsRecording] = useState(false);
  // The server offers the credit until the entry reaches it.
  const hasUnsentEntry = usePendingWrites(createEntryOperation, useActiveMembership().orgId).some(
    ({ payload: { body } }) => body.date === credit.date && body.amountPaise === credit.amountPaise,
  );
  const amount = formatMoney(credit.amountPaise);

  function handleSave({ outcome }: MatchOutcome): void {
    toast.showSuccess(t(outcome === 'verified' ? 'bankMatching.saved' : 'bankMatching.savedUnverified', { amount }));
    onClose();
  }

  /** The entry accounts for the credit by having its date and amount. */
  function openEntryForm(choice: EntryChoice): void {
    onClose();
    navigation.navigate('CashEntryForm', { ...choice, amountPaise: credit.amountPaise, date: credit.date });
  }

  const actionProps = { statement, creditIndex, onSave: handleSave };
  return (
    <BottomSheet
      title={t('bankMatching.creditTitle', { amount, date: formatShortDate(credit.date) })}
      onClose={onClose}
    >
      <Column $gap="md">
        <Text variant="secondary" color="secondaryText">
          {credit.narration || credit.referenceId}
        </Text>
        {hasUnsentEntry && <Notice tone="warning" message={t('bankMatching.unsentEntry')} />}
        {isRecording ? (
          <RecordCreditForm {...actionProps} amount={amount} />
        ) : (
          <>
            {likelyProof && <LikelyProofCard {...actionProps} proof={likelyProof} />}
            <Button
              variant={likelyProof ? 'tonal' : 'primary'}
              label={t(likelyProof ? 'bankMatching.recordForOther' : 'bankMatching.recordForMember')}
              onPress={() => setIsRecording(true)}
            />
            {!hasUnsentEntry && <CashBookChoices onChoose={openEntryForm} />}
          </>
        )}
      </Column>
    </BottomSheet>
  );
}
