import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChitAuctionPreview, ChitPreview } from '../../../api';
import { AmountText, Column, Divider, Row, Text, useFormat } from '../../../ui';

export function FigureLine({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row $wrap $justify="space-between" $gap="xs" accessible role="group" aria-label={`${label} ${value}`}>
      <Text color="secondaryText">{label}</Text>
      <AmountText>{value}</AmountText>
    </Row>
  );
}

export function HeadlineFigure({ label, paise }: { label: string; paise: number }): ReactElement {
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

export function TermsFigures({ preview, firstDueDate }: { preview: ChitPreview; firstDueDate?: string }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormat();
  return (
    <>
      <FigureLine label={t('chits.terms.commission')} value={formatMoney(preview.commissionPaise)} />
      <FigureLine label={t('chits.terms.minPrize')} value={formatMoney(preview.minPrizePaise)} />
      <FigureLine label={t('chits.terms.maxPrize')} value={formatMoney(preview.maxPrizePaise)} />
      <FigureLine label={t('chits.terms.minInstallment')} value={formatMoney(preview.minInstallmentPaise)} />
      {firstDueDate && <FigureLine label={t('chits.terms.firstDueDate')} value={formatDate(firstDueDate)} />}
      <FigureLine label={t('chits.terms.lastDueDate')} value={formatDate(preview.lastDueDate)} />
    </>
  );
}

export function AuctionFigures({ outcome }: { outcome: ChitAuctionPreview }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { nextInstallmentPaise, remainderPaise } = outcome;
  return (
    <>
      <HeadlineFigure label={t('chits.auction.prize')} paise={outcome.prizePaise} />
      <Divider />
      <FigureLine label={t('chits.auction.discount')} value={formatMoney(outcome.discountPaise)} />
      <FigureLine label={t('chits.auction.commission')} value={formatMoney(outcome.commissionPaise)} />
      {nextInstallmentPaise !== null && (
        <>
          <FigureLine label={t('chits.auction.dividend')} value={formatMoney(outcome.dividendPaise)} />
          <FigureLine label={t('chits.auction.nextInstallment')} value={formatMoney(nextInstallmentPaise)} />
        </>
      )}
      {remainderPaise > 0 && (
        <Text variant="secondary" color="secondaryText">
          {t('chits.auction.remainder', { amount: formatMoney(remainderPaise) })}
        </Text>
      )}
    </>
  );
}
