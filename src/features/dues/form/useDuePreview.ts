import { useQuery } from '@tanstack/react-query';
import { type Control, useWatch } from 'react-hook-form';
import { parseAmount } from '../../../lib/typedAmount';
import { useActiveMembership } from '../../../session';
import { useDirectory } from '../../organizations';
import { getAdvancesQuery } from '../api';
import { type DueFormValues, listDebtorIds, type ValidDueForm } from './dueForm';
import { computeAdvanceSettlements, computeShares, type Share } from './shares';

export type DueFormControl = Control<DueFormValues, unknown, ValidDueForm>;

interface DuePreview {
  /** Empty until there is a debtor and a valid amount. */
  shares: Share[];
  settlements: Share[];
}

/** What saving the form's current values would create, and what advances would settle of it. */
export function useDuePreview(control: DueFormControl): DuePreview {
  const directory = useDirectory();
  const { data: advances = [] } = useQuery(getAdvancesQuery(useActiveMembership().orgId));
  const [scope, selectedUserIds, debtorUserId, amount, split, category] = useWatch({
    control,
    name: ['scope', 'selectedUserIds', 'debtorUserId', 'amount', 'split', 'category'],
  });
  const { paise } = parseAmount(amount);
  const debtorUserIds = listDebtorIds({ scope, selectedUserIds, debtorUserId }, [...directory.values()]);
  const shares = paise ? computeShares(debtorUserIds, paise, split) : [];
  return { shares, settlements: scope === 'between' ? [] : computeAdvanceSettlements(shares, category, advances) };
}
