declare namespace ReactNavigation {
  interface RootParamList {
    Profile: undefined;
    Appearance: undefined;
    About: undefined;
    DeleteAccount: undefined;
  }
}
