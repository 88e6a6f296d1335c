declare namespace ReactNavigation {
  interface RootParamList {
    Transactions: undefined;
    Activity: undefined;
  }
}
