import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ContractLabel, DueSummary } from '../../../api';
import { parseAmount } from '../../../lib/typedAmount';
import { Notice, useFormat } from '../../../ui';
import { getDueTitle, isCategory } from '../../dues';
import type { PaymentControl } from './paymentForm';
import { previewSettlement } from './settlement';

interface SettlementNoticeProps {
  control: PaymentControl;
  dues: DueSummary[];
  contracts: ContractLabel[];
}

export function SettlementNotice({ control, dues: openDues, contracts }: SettlementNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const [amount, direction, targets] = useWatch({ control, name: ['amount', 'direction', 'allocationTargets'] });
  const { paise } = parseAmount(amount);
  if (!paise) {
    return null;
  }
  const isToGroup = direction === 'to_org';
  const { dues, shortfallPaise, excessPaise } = previewSettlement(paise, openDues, isToGroup ? targets : []);
  const [firstDue] = dues;
  const sentences: string[] = [];
  if (firstDue) {
    const values = { count: dues.length, due: getDueTitle(t, firstDue), amount: formatMoney(shortfallPaise) };
    sentences.push(t(shortfallPaise > 0 ? 'payments.settlement.partial' : 'payments.settlement.full', values));
  }
  if (isToGroup && excessPaise > 0) {
    const values = { amount: formatMoney(excessPaise) };
    const namesContract = !targets.every(isCategory);
    sentences.push(t(namesContract ? 'payments.settlement.contractAdvance' : 'payments.settlement.advance', values));
    if (!namesContract && contracts.length > 0) {
      sentences.push(t('payments.settlement.chooseContract'));
    }
  }
  return sentences.length > 0 ? <Notice tone="primary" message={sentences.join(' ')} /> : null;
}
