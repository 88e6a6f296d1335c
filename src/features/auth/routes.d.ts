declare namespace ReactNavigation {
  interface RootParamList {
    Welcome: undefined;
    PhoneEntry: { role: 'admin' | 'member'; phone?: string };
    Register: { joinCode?: string } | undefined;
    CodeEntry: undefined;
    FinishRegistration: undefined;
    ForgotPassword: { role: 'admin' | 'member'; phone: string };
    SetNewPassword: undefined;
    ChangePassword: undefined;
  }
}
