import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContractLabel } from '../../../api';
import { IconTile, ItemRow, type ItemRowProps } from '../../../ui';
import { CATEGORY_ICONS, getContractName } from '../describeDue';

interface ContractRowProps extends Pick<ItemRowProps, 'subtitle' | 'amount'> {
  contract: ContractLabel;
}

/** Opens the loan, or the ticket's chit. */
export function ContractRow({ contract, subtitle, amount }: ContractRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, kind, chitId } = contract;
  return (
    <ItemRow
      title={getContractName(t, contract)}
      subtitle={subtitle ?? t(`dues.contract.open.${kind}`)}
      leading={<IconTile name={CATEGORY_ICONS[chitId ? 'chit_installment' : 'loan_principal']} />}
      amount={amount}
      onPress={() =>
        chitId ? navigation.navigate('ChitDetail', { chitId }) : navigation.navigate('LoanDetail', { loanId: id })
      }
    />
  );
}
