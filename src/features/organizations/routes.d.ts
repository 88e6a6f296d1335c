declare namespace ReactNavigation {
  interface RootParamList {
    GroupPicker: undefined;
    MembershipStatus: undefined;
  }
}
