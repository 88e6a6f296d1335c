declare namespace ReactNavigation {
  interface RootParamList {
    MemberImport: undefined;
  }
}
