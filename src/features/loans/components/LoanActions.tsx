import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LoanDetail } from '../../../api';
import { useActiveMembership } from '../../../session';
import { Button, type IconName, IconTile, ItemRow, RowGroup, useFormat } from '../../../ui';
import type { ReasonAction } from '../api';
import { getConsentKind } from '../describeLoan';
import { useOpenRepayment } from '../useOpenRepayment';
import { PrepaymentDialog } from './PrepaymentDialog';
import { ConsentDialog, EndLoanDialog, type LoanDialogProps } from './decisionDialogs';

export type DialogAction = ReasonAction | 'approve' | 'accept' | 'prepay' | 'close';

const PRIMARY_ACTIONS = ['accept', 'approve', 'disburse', 'repay'] as const;
const END_ACTIONS = ['reject', 'cancel', 'write_off'] as const;
const ICONS = {
  change: 'pencil-outline',
  prepay: 'cash-fast',
  close: 'flag-checkered',
  reject: 'close-circle-outline',
  cancel: 'cancel',
  write_off: 'file-remove-outline',
} satisfies Record<string, IconName>;

interface LoanActionsProps {
  loan: LoanDetail;
  onOpenDialog(action: DialogAction): void;
}

export function getPrimaryAction(loan: LoanDetail): (typeof PRIMARY_ACTIONS)[number] | 'openPayout' | undefined {
  return loan.disbursement?.submittedPayoutId
    ? 'openPayout'
    : PRIMARY_ACTIONS.find(action => loan.actions.includes(action));
}

export function PrimaryButton({ loan, onOpenDialog }: LoanActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const { userId } = useActiveMembership();
  const openRepayment = useOpenRepayment(loan);
  const action = getPrimaryAction(loan);
  if (action === 'accept' || action === 'approve') {
    const kind = getConsentKind(loan, userId);
    const label = t(`loans.${kind}.open`, { amount: formatMoney(loan.principalPaise) });
    return <Button label={label} onPress={() => onOpenDialog(action)} />;
  }
  if (action === 'repay') {
    const kind = loan.borrowerUserId === userId ? 'pay' : 'record';
    return (
      <Button
        label={t(`loans.detail.${kind}`, { amount: formatMoney(loan.openPaise) })}
        onPress={() => openRepayment(loan.openPaise)}
      />
    );
  }
  if (!loan.disbursement) {
    return null;
  }
  const { dueId: payoutDueId, openPaise, submittedPayoutId: paymentId } = loan.disbursement;
  return paymentId ? (
    <Button label={t('loans.detail.openPayout')} onPress={() => navigation.navigate('PaymentDetail', { paymentId })} />
  ) : (
    <Button
      label={t('loans.detail.disburse', { amount: formatMoney(openPaise) })}
      onPress={() => navigation.navigate('UploadPayment', { payoutDueId })}
    />
  );
}

export function SecondaryActions({ loan, onOpenDialog }: LoanActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = [
    ...(loan.actions.includes('approve') ? (['change'] as const) : []),
    ...(loan.state === 'active' && loan.unbilledPaise > 0 ? (['prepay', 'close'] as const) : []),
    ...END_ACTIONS.filter(action => loan.actions.includes(action)),
  ];
  return actions.length === 0 ? null : (
    <RowGroup>
      {actions.map(action => (
        <ItemRow
          key={action}
          title={t(`loans.${action}.open`)}
          leading={
            <IconTile name={ICONS[action]} tone={END_ACTIONS.some(end => end === action) ? 'danger' : 'primary'} />
          }
          onPress={() => (action === 'change' ? navigation.navigate('LoanForm', { loan }) : onOpenDialog(action))}
        />
      ))}
    </RowGroup>
  );
}

export function ActionDialog({ action, ...props }: LoanDialogProps & { action: DialogAction }): ReactElement {
  if (action === 'approve' || action === 'accept') {
    return <ConsentDialog {...props} action={action} />;
  }
  return action === 'prepay' || action === 'close' ? (
    <PrepaymentDialog {...props} action={action} />
  ) : (
    <EndLoanDialog {...props} action={action} />
  );
}
