declare namespace ReactNavigation {
  interface RootParamList {
    Support: undefined;
    SupportInbox: undefined;
  }
}
