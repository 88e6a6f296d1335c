declare namespace ReactNavigation {
  interface RootParamList {
    Chits: undefined;
    ChitDetail: { chitId: string };
  }
}
