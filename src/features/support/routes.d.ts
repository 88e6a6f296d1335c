declare namespace ReactNavigation {
  interface RootParamList {
    Support: undefined;
    NewTicket: { refusedItemId?: string; recipient?: 'admins' | 'operator'; subject?: string } | undefined;
    Ticket: { ticketId: string };
    SupportInbox: undefined;
    InboxTicket: { ticketId: string };
  }
}
