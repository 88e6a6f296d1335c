import union from 'lodash/union';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContractLabel, DueCategory } from '../../../api';
import { Chip } from '../../../ui';
import { type AllocationTarget, toggleTarget } from '../allocationTargets';
import { getTargetName } from '../describeTargets';

interface TargetChipsProps {
  categories: readonly DueCategory[];
  contracts: ContractLabel[];
  targets: AllocationTarget[];
  onChange(targets: AllocationTarget[]): void;
}

/** The choices of "What is this for?". A selected target is always offered, so that it can be removed. */
export function TargetChips({ categories, contracts, targets, onChange }: TargetChipsProps): ReactElement {
  const { t } = useTranslation();
  const listIds = (kind: ContractLabel['kind']): string[] =>
    contracts.filter(contract => contract.kind === kind).map(({ id }) => id);
  const loanIds = listIds('loan');
  const choices = union(categories, loanIds, loanIds.length > 0 ? ['loan_interest'] : [], listIds('chit'), targets);
  return (
    <>
      {choices.map(target => (
        <Chip
          key={target}
          role="checkbox"
          label={getTargetName(t, target, contracts)}
          isSelected={targets.includes(target)}
          onPress={() => onChange(toggleTarget(targets, target, contracts))}
        />
      ))}
    </>
  );
}
