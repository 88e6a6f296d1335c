import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ParsedCredit } from '../../../api';
import { type Format, ItemRow, type PillProps, useFormat } from '../../../ui';
import { formatReference } from '../../payments';
import type { ReportItem, UnmatchedCredit } from '../reportLists';

type ProofItem = Exclude<ReportItem, { list: 'creditsWithoutProof' }>;

interface ReportRowProps {
  item: ReportItem;
  onOpenCredit(credit: UnmatchedCredit): void;
}

export function ReportRow({ item, onOpenCredit }: ReportRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const amount = format.formatMoney(item.amountPaise);

  if (item.list === 'creditsWithoutProof') {
    const { credit, creditIndex, likelyProof } = item;
    const detail = likelyProof
      ? t('bankMatching.likely', { name: likelyProof.memberName })
      : formatReference(credit.referenceId);
    return (
      <ItemRow
        title={summarizeNarration(credit) || t('bankMatching.credit')}
        subtitle={[detail, format.formatShortDate(credit.date)].filter(Boolean).join(' · ')}
        amount={amount}
        onPress={() => onOpenCredit({ credit, creditIndex, likelyProof })}
      />
    );
  }
  const { proof } = item;
  const source = formatReference(proof.referenceId) ?? t(`payments.method.${proof.method}`);
  return (
    <ItemRow
      title={proof.memberName}
      subtitle={`${getFinding(t, format, item) ?? source} · ${format.formatShortDate(proof.paidOn)}`}
      amount={amount}
      status={getPill(t, item)}
      onPress={() => navigation.navigate('PaymentDetail', { paymentId: proof.id })}
    />
  );
}

/** Leaves out the reference, and turns the bank's separators into spaces so that lines break between words. */
function summarizeNarration({ narration, referenceId }: ParsedCredit): string {
  return narration
    .replace(referenceId ?? '', '')
    .replace(/[\s/*-]+/g, ' ')
    .trim();
}

/** What the row says instead of the proof's reference. */
function getFinding(t: TFunction, format: Format, item: ProofItem): string | null {
  switch (item.list) {
    case 'matches':
      return item.obstacle && t(`bankMatching.obstacle.${item.obstacle}`);
    case 'amountMismatches':
      return t('bankMatching.bankAmount', { amount: format.formatMoney(item.credit.amountPaise) });
    case 'proofsWithoutCredit':
      return item.reason === 'not_in_statement' ? null : t(`bankMatching.reason.${item.reason}`);
  }
}

function getPill(t: TFunction, item: ProofItem): PillProps | null {
  if (item.list === 'matches') {
    return item.obstacle && { label: t('bankMatching.check'), tone: 'warning' };
  }
  const { status } = item.proof;
  return { label: t(`payments.status.${status}`), tone: status === 'verified' ? 'danger' : 'warning' };
}
