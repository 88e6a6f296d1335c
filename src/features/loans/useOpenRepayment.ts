import { useNavigation } from '@react-navigation/native';
import type { LoanSummary } from '../../api';
import { useActiveMembership } from '../../session';

/** Opens the payment flow with `loan` as the only target: Pay now for the borrower, and the form for an admin. */
export function useOpenRepayment({ id: targetId, borrowerUserId }: LoanSummary): (amountPaise: number) => void {
  const navigation = useNavigation();
  const { userId } = useActiveMembership();
  return amountPaise =>
    borrowerUserId === userId
      ? navigation.navigate('PayNow', { targetId, amountPaise })
      : navigation.navigate('UploadPayment', { targetId, amountPaise, memberUserId: borrowerUserId });
}
