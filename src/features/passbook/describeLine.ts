import type { TFunction } from 'i18next';
import type { PassbookLine, PassbookPurpose } from '../../api';

function getPurposeLabel(t: TFunction, head: PassbookPurpose['head']): string {
  const isDueCategory = head !== 'advance' && head !== 'opening_balance' && head !== 'write_off';
  return isDueCategory ? t(`dues.category.${head}`) : t(`passbook.purpose.${head}`);
}

export function getLineTitle(t: TFunction, line: PassbookLine): string {
  return line.purposes.map(({ head }) => getPurposeLabel(t, head)).join(', ');
}

/** Signed for money that changed hands: positive when the member paid. */
export function getLineAmount(line: PassbookLine, formatMoney: (paise: number) => string): string {
  const netPaise = line.paidInPaise - line.paidOutPaise;
  if (netPaise === 0) {
    return formatMoney(line.purposes.reduce((total, { amountPaise }) => total + amountPaise, 0));
  }
  return `${netPaise > 0 ? '+' : ''}${formatMoney(netPaise)}`;
}
