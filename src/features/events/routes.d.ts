declare namespace ReactNavigation {
  interface RootParamList {
    EventDetail: { eventId: string };
    EventForm: { eventId?: string } | undefined;
    EventRequests: undefined;
  }

  interface TabParamList {
    Events: undefined;
  }
}
