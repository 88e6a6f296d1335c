declare namespace ReactNavigation {
  interface RootParamList {
    UnsyncedItems: undefined;
  }
}
