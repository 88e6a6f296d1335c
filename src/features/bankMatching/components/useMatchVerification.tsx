import countBy from 'lodash/countBy';
import sumBy from 'lodash/sumBy';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Proof } from '../../../api';
import { AppError } from '../../../lib/AppError';
import { Button, Dialog, Notice, useErrorText, useFormat, useToast } from '../../../ui';
import { type Statement, useVerifyMatches } from '../api';
import type { ReportLists } from '../reportLists';

/** The button that verifies every match without an obstacle, its confirmation, and why any were skipped after all. */
export function useMatchVerification(
  statement: Statement,
  matches: ReportLists['matches'],
): { footer: ReactNode; dialog: ReactNode; notices: ReactNode } {
  const { t } = useTranslation();
  const toast = useToast();
  const getErrorText = useErrorText();
  const { formatMoney } = useFormat();
  const verification = useVerifyMatches(statement);
  // A snapshot, so that a live update cannot change what the open confirmation states.
  const [batch, setBatch] = useState<Proof[] | null>(null);
  const [skippedCounts, setSkippedCounts] = useState<[outcome: string, count: number][]>([]);
  const verifiable = matches.filter(match => !match.obstacle).map(match => match.proof);
  const blockedCount = matches.length - verifiable.length;
  const summarize = (proofs: Proof[]) => ({ count: proofs.length, amount: formatMoney(sumBy(proofs, 'amountPaise')) });

  async function verifyBatch(proofs: Proof[]): Promise<void> {
    const items = await verification.mutateAsync(proofs);
    const verified = proofs.filter((_, index) => items[index]?.outcome === 'verified');
    setSkippedCounts(Object.entries(countBy(items, 'outcome')).filter(([outcome]) => outcome !== 'verified'));
    if (verified.length > 0) {
      toast.showSuccess(t('verification.batch.verified', summarize(verified)));
    }
  }

  const footer = verifiable.length > 0 && (
    <Button label={t('verification.batch.verify', summarize(verifiable))} onPress={() => setBatch(verifiable)} />
  );
  const dialog = batch && (
    <Dialog
      title={t('verification.batch.confirmTitle', summarize(batch))}
      message={t('bankMatching.confirmMessage')}
      confirmLabel={t('verification.verifyAmount', summarize(batch))}
      onConfirm={() => verifyBatch(batch)}
      onClose={() => setBatch(null)}
    >
      {blockedCount > 0 && <Notice tone="warning" message={t('bankMatching.blocked', { count: blockedCount })} />}
    </Dialog>
  );
  const notices = skippedCounts.map(([outcome, count]) => (
    <Notice
      key={outcome}
      tone="warning"
      title={t('bankMatching.skipped', { count })}
      message={getErrorText(new AppError(outcome, outcome))}
    />
  ));
  return { footer, dialog, notices };
}
