declare namespace ReactNavigation {
  interface RootParamList {
    BankMatching: undefined;
  }
}
