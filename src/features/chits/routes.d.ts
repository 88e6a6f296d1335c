declare namespace ReactNavigation {
  interface RootParamList {
    Chits: undefined;
    ChitDetail: { chitId: string };
    ChitTicket: { ticketId: string };
    /** With `chit`, the form edits that draft. */
    ChitForm: { chit?: import('../../api').ChitDetail } | undefined;
    ChitAssignment: { chit: import('../../api').ChitDetail };
    /** Records the next auction of `chit`, or corrects `auction`. */
    ChitAuctionForm: { chit: import('../../api').ChitDetail; auction?: import('../../api').ChitAuctionSummary };
    ChitTransfer: { ticket: import('../../api').ChitTicketDetail };
  }
}
