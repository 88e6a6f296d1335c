import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Contract } from '../../../api';
import { RowGroup, Section } from '../../../ui';
import { ContractRow } from './ContractRow';

interface ContractsSectionProps {
  /** Undefined in a dashboard that an earlier version of the app cached. */
  contracts: Contract[] | undefined;
  formatAmount(paise: number): string;
}

/** One member's running loans and chit tickets, or nothing if there are none. */
export function ContractsSection({ contracts = [], formatAmount }: ContractsSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const [firstContract] = contracts;
  if (!firstContract) {
    return null;
  }
  const hasOneKind = contracts.every(({ kind }) => kind === firstContract.kind);
  return (
    <Section title={t(`dues.contract.title.${hasOneKind ? firstContract.kind : 'both'}`)}>
      <RowGroup>
        {contracts.map(contract => {
          const isLoan = contract.kind === 'loan';
          const ticketState = contract.openPaise > 0 ? 'installmentDue' : 'nothingDue';
          const amountPaise = isLoan ? contract.outstandingPaise : contract.openPaise;
          return (
            <ContractRow
              key={contract.id}
              contract={contract}
              subtitle={t(`dues.contract.${isLoan ? 'outstanding' : ticketState}`)}
              amount={amountPaise > 0 ? formatAmount(amountPaise) : undefined}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
