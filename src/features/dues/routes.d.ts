declare namespace ReactNavigation {
  interface RootParamList {
    /** `batch` is one period of a schedule. */
    Dues:
      | { memberUserId?: string; category?: import('../../api').DueCategory; batch?: { id: string; dueDate: string } }
      | undefined;
    DueDetail: { dueId: string };
    DueForm: { debtorUserId?: string; failedItemId?: string } | undefined;
  }
}
