declare namespace ReactNavigation {
  interface RootParamList {
    UploadPayment: { memberUserId?: string; counterpartyUserId?: string; failedItemId?: string } | undefined;
    PayNow: undefined;
  }

  interface TabParamList {
    Payments: { status?: 'submitted' } | undefined;
  }
}
