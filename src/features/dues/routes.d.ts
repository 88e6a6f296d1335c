declare namespace ReactNavigation {
  interface RootParamList {
    Dues: { memberUserId?: string; category?: import('../../api').DueCategory } | undefined;
    DueDetail: { dueId: string };
    DueForm: { debtorUserId?: string; failedItemId?: string } | undefined;
  }
}
