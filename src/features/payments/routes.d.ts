declare namespace ReactNavigation {
  interface RootParamList {
    UploadPayment:
      | {
          /** Admins only: the member whose payment is recorded. */
          memberUserId?: string;
          /** The other member in a payment between members. */
          counterpartyUserId?: string;
          /** Defaults to `to_member` with a `counterpartyUserId`, and otherwise to `to_org`. */
          direction?: 'to_org' | 'to_member' | 'from_member';
          method?: 'upi' | 'bank_transfer' | 'cheque' | 'cash';
          amountPaise?: number;
          /** The loan or chit ticket that the payment is for. */
          targetId?: string;
          /** A picked screenshot, which the form reads when it opens. */
          image?: { uri: string; mimeType: string };
          /** Admins only: the due, owed by the group, to pay out. The member and the amount come from the due. */
          payoutDueId?: string;
          /** A submitted or rejected payment to edit and resubmit. */
          paymentId?: string;
          /** A refused Outbox item to correct. */
          failedItemId?: string;
          /** A draft on the device to continue. */
          draftId?: string;
        }
      | undefined;
    /** `amountPaise` defaults to what the member owes the group, or with `targetId`, for that loan or chit ticket. */
    PayNow: { amountPaise?: number; targetId?: string } | undefined;
  }

  interface TabParamList {
    Payments: { status?: 'submitted' } | undefined;
  }
}
