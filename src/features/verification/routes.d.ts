declare namespace ReactNavigation {
  interface RootParamList {
    PaymentDetail: { paymentId: string };
    VerifyQueue: undefined;
  }
}
