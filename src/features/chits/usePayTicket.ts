import { useNavigation } from '@react-navigation/native';
import type { ChitTicketSummary } from '../../api';
import { useActiveMembership } from '../../session';

/** Opens the payment flow for a ticket's open installments: the holder's own, or an admin's entry for the holder. */
export function usePayTicket(): (ticket: ChitTicketSummary) => void {
  const navigation = useNavigation();
  const { userId } = useActiveMembership();
  return ({ id: targetId, holderUserId, openPaise: amountPaise }) =>
    holderUserId === userId
      ? navigation.navigate('PayNow', { targetId, amountPaise })
      : navigation.navigate('UploadPayment', { targetId, amountPaise, memberUserId: holderUserId });
}
