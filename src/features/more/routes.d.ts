declare namespace ReactNavigation {
  interface TabParamList {
    More: undefined;
  }
}
