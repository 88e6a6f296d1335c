declare namespace ReactNavigation {
  interface RootParamList {
    Welcome: undefined;
    PhoneEntry: { role: 'admin' | 'member' };
    Register: { joinCode?: string } | undefined;
    ChangePassword: undefined;
    CodeEntry: undefined;
  }
}
