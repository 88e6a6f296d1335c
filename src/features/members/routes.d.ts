declare namespace ReactNavigation {
  interface RootParamList {
    MemberDetail: { userId: string };
  }

  interface TabParamList {
    Members: { status?: 'pending' } | undefined;
  }
}
