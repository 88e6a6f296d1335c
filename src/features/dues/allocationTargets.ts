import difference from 'lodash/difference';
import xor from 'lodash/xor';
import type { ContractLabel, DueCategory, DueSummary } from '../../api';
import { CATEGORY_ICONS } from './describeDue';

/** A due category, or the id of a contract: a loan or a chit ticket. */
export type AllocationTarget = string;

const LOAN_CATEGORIES: AllocationTarget[] = ['loan_principal', 'loan_interest'];

export const isCategory = (target: AllocationTarget): target is DueCategory => target in CATEGORY_ICONS;

/** The server's rule: naming a contract excludes every other, and a loan category narrows the named loans to itself. */
export function matchesTargets(
  targets: AllocationTarget[],
  { category, contractId }: Pick<DueSummary, 'category'> & Partial<Pick<DueSummary, 'contractId'>>,
): boolean {
  if (contractId && !targets.every(isCategory)) {
    const isNarrowed = LOAN_CATEGORIES.includes(category) && targets.some(target => LOAN_CATEGORIES.includes(target));
    return targets.includes(contractId) && (targets.includes(category) || !isNarrowed);
  }
  return targets.length === 0 || targets.includes(category);
}

/** A loan category is kept together with a loan: an advance that names no loan could settle none of its dues. */
export function toggleTarget(
  targets: AllocationTarget[],
  target: AllocationTarget,
  contracts: ContractLabel[],
): AllocationTarget[] {
  const toggledTargets = xor(targets, [target]);
  const loanIds = contracts.filter(({ kind }) => kind === 'loan').map(({ id }) => id);
  if (toggledTargets.some(id => loanIds.includes(id))) {
    return toggledTargets;
  }
  if (LOAN_CATEGORIES.includes(target) && toggledTargets.includes(target)) {
    return [...toggledTargets, ...loanIds];
  }
  return loanIds.includes(target) ? difference(toggledTargets, LOAN_CATEGORIES) : toggledTargets;
}
