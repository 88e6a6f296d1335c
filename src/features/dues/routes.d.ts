declare namespace ReactNavigation {
  interface RootParamList {
    Dues: undefined;
    DueDetail: { dueId: string };
    DueForm: { debtorUserId?: string; failedItemId?: string } | undefined;
  }
}
