declare namespace ReactNavigation {
  interface RootParamList {
    /** The register for an admin; the group's totals for a member. */
    CashBook: undefined;
    CashEntry: { entryId: string };
    /** The fields of an entry prefill the form. */
    CashEntryForm: Partial<Omit<import('../../api').CashEntryCreate, 'id'>> & {
      kind: import('../../api').CashEntryKind;
      failedItemId?: string;
    };
    Savings: undefined;
    MemberSavings: { userId: string };
  }
}
