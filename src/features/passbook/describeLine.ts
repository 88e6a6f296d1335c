import type { TFunction } from 'i18next';
import type { PassbookLine, PassbookPurpose } from '../../api';

export const isLoanLine = ({ purposes, loanChangePaise }: PassbookLine): boolean =>
  Boolean(loanChangePaise) || purposes.some(({ head }) => head === 'loan_interest');

function getPurposeLabel(t: TFunction, head: PassbookPurpose['head']): string {
  switch (head) {
    case 'advance':
    case 'opening_balance':
    case 'opening_loan':
    case 'loan_fee':
    case 'write_off':
      return t(`passbook.purpose.${head}`);
    default:
      return t(`dues.category.${head}`);
  }
}

/** With several purposes, principal and interest share one short label, so that the title is not truncated. */
export function getLineTitle(t: TFunction, { purposes }: PassbookLine): string {
  const labels = purposes.map(({ head }) =>
    purposes.length > 1 && (head === 'loan_principal' || head === 'loan_interest')
      ? t('passbook.purpose.loan')
      : getPurposeLabel(t, head),
  );
  return [...new Set(labels)].join(', ');
}

/** Signed for money that changed hands: positive when the member paid. */
export function getLineAmount(line: PassbookLine, formatMoney: (paise: number) => string): string {
  const netPaise = line.paidInPaise - line.paidOutPaise;
  if (netPaise === 0) {
    return formatMoney(line.purposes.reduce((total, { amountPaise }) => total + amountPaise, 0));
  }
  return `${netPaise > 0 ? '+' : ''}${formatMoney(netPaise)}`;
}
