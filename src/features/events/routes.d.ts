declare namespace ReactNavigation {
  interface RootParamList {
    EventAttendance: { eventId: string };
    EventDetail: { eventId: string };
    /** With `isRepeat`, the form creates a copy of the event for next month instead of editing it. */
    EventForm: { eventId?: string; isRepeat?: boolean } | undefined;
    EventRequests: undefined;
    Participation: undefined;
  }

  interface TabParamList {
    Events: undefined;
  }
}
