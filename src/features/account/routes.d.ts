declare namespace ReactNavigation {
  interface RootParamList {
    Profile: undefined;
    EditProfile: undefined;
    Appearance: undefined;
    About: undefined;
    DeleteAccount: undefined;
  }
}
