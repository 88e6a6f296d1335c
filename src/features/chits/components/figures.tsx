import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChitAuctionPreview, ChitDetail, ChitPreview } from '../../../api';
import { formatPercent } from '../../../lib/money';
import { AmountText, Card, Column, Divider, Text, useFormat, ValueList } from '../../../ui';

function HeadlineFigure({ label, paise }: { label: string; paise: number }): ReactElement {
  const value = useFormat().formatMoney(paise);
  return (
    <Column accessible role="group" aria-label={`${label} ${value}`}>
      <Text variant="secondary" color="secondaryText">
        {label}
      </Text>
      <AmountText variant="title" color="primary">
        {value}
      </AmountText>
    </Column>
  );
}

/** The figures derived from a chit's terms, under the terms of `chit` or, in the form, under the gross amount. */
export function TermsCard({ preview, chit }: { preview: ChitPreview; chit?: ChitDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormat();
  return (
    <Card $gap="md">
      {chit ? (
        <ValueList
          figures={[
            { label: t('chits.terms.baseInstallment'), value: formatMoney(chit.baseInstallmentPaise) },
            { label: t('chits.form.ticketCount'), value: String(chit.ticketCount) },
            { label: t('chits.auction.commission'), value: formatPercent(chit.commissionBasisPoints) },
            { label: t('chits.terms.ceiling'), value: formatPercent(chit.ceilingBasisPoints) },
            { label: t('chits.terms.firstDueDate'), value: formatDate(chit.firstDueDate) },
          ]}
        />
      ) : (
        <HeadlineFigure label={t('chits.gross')} paise={preview.grossPaise} />
      )}
      <Divider />
      <ValueList
        figures={[
          { label: t('chits.terms.commission'), value: formatMoney(preview.commissionPaise) },
          { label: t('chits.terms.minPrize'), value: formatMoney(preview.minPrizePaise) },
          { label: t('chits.terms.maxPrize'), value: formatMoney(preview.maxPrizePaise) },
          { label: t('chits.terms.minInstallment'), value: formatMoney(preview.minInstallmentPaise) },
          { label: t('chits.terms.lastDueDate'), value: formatDate(preview.lastDueDate) },
        ]}
      />
    </Card>
  );
}

export function OutcomeCard({ outcome }: { outcome: ChitAuctionPreview }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { nextInstallmentPaise, remainderPaise } = outcome;
  const hasNextMonth = nextInstallmentPaise !== null;
  return (
    <Card $gap="md">
      <HeadlineFigure label={t('chits.auction.prize')} paise={outcome.prizePaise} />
      <Divider />
      <ValueList
        figures={[
          hasNextMonth && { label: t('chits.auction.discount'), value: formatMoney(outcome.discountPaise) },
          { label: t('chits.auction.commission'), value: formatMoney(outcome.commissionPaise) },
          hasNextMonth && { label: t('chits.auction.dividend'), value: formatMoney(outcome.dividendPaise) },
          hasNextMonth && { label: t('chits.auction.nextInstallment'), value: formatMoney(nextInstallmentPaise) },
        ]}
      />
      {remainderPaise > 0 && (
        <Text variant="secondary" color="secondaryText">
          {t('chits.auction.remainder', { amount: formatMoney(remainderPaise) })}
        </Text>
      )}
    </Card>
  );
}
