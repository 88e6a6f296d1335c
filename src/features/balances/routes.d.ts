declare namespace ReactNavigation {
  interface RootParamList {
    AdminBalances: { view: 'own' } | undefined;
    /** Admins only: one member's balances, savings and advances. */
    MemberBalances: { userId: string };
    /** The dues and payments between a member and a counterparty, which is null for the organization. */
    BalanceEntries: { userId: string; counterpartyUserId: string | null };
    Advances: { userId: string };
  }

  interface TabParamList {
    Balances: undefined;
  }
}
