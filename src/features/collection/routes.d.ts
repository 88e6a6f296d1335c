declare namespace ReactNavigation {
  interface RootParamList {
    Collection: { eventId?: string } | undefined;
  }
}
