declare namespace ReactNavigation {
  interface RootParamList {
    AdminBalances: undefined;
  }

  interface TabParamList {
    Balances: undefined;
  }
}
