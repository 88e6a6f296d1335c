declare namespace ReactNavigation {
  interface RootParamList {
    GroupPicker: undefined;
    MembershipStatus: undefined;
    JoinGroup: { joinCode?: string } | undefined;
    CreateGroup: { parentOrgId?: string } | undefined;
  }
}
