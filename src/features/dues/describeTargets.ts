import type { TFunction } from 'i18next';
import type { ContractLabel } from '../../api';
import { type AllocationTarget, isCategory } from './allocationTargets';
import { getContractName } from './describeDue';

export function getTargetName(t: TFunction, target: AllocationTarget, contracts: ContractLabel[]): string {
  if (isCategory(target)) {
    return t(target === 'loan_interest' ? 'dues.contract.interestOnly' : `dues.category.${target}`);
  }
  const contract = contracts.find(({ id }) => id === target);
  return contract ? getContractName(t, contract) : t('dues.contract.unnamed');
}

/** `contracts` is undefined in a response that an earlier version of the app cached. */
export function describeTargets(t: TFunction, targets: AllocationTarget[], contracts: ContractLabel[] = []): string {
  return targets.map(target => getTargetName(t, target, contracts)).join(', ');
}
