declare namespace ReactNavigation {
  interface RootParamList {
    GroupSettings: undefined;
    Invite: undefined;
    Plans: undefined;
  }
}
