import type { ReactElement } from 'react';
import { useActiveMembership } from '../../../session';
import { useDirectory } from '../../organizations';
import { useCreateWithdrawal } from '../api';
import { PayoutDueDialog } from './PayoutDueDialog';

interface WithdrawalDialogProps {
  userId: string;
  availablePaise: number;
  onClose(): void;
}

export function WithdrawalDialog({ userId, ...props }: WithdrawalDialogProps): ReactElement {
  const createWithdrawal = useCreateWithdrawal(useActiveMembership().orgId);
  return (
    <PayoutDueDialog
      {...props}
      kind="withdrawal"
      name={useDirectory().get(userId)?.name ?? ''}
      createDue={request => createWithdrawal.mutateAsync({ ...request, memberUserId: userId })}
    />
  );
}
