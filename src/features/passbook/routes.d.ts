declare namespace ReactNavigation {
  interface RootParamList {
    /** The user's own passbook, unless an admin names another member. */
    Passbook: { userId: string } | undefined;
  }
}
