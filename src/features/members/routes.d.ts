declare namespace ReactNavigation {
  interface RootParamList {
    MemberDetail: { userId: string };
    AddMember: undefined;
    EditMember: { userId: string };
  }

  interface TabParamList {
    Members: { status?: 'pending' } | undefined;
  }
}
