declare namespace ReactNavigation {
  interface RootParamList {
    PaymentDetail: { paymentId: string };
    VerifyQueue: undefined;
    VerifyBatch: undefined;
    ComparePayments: { paymentId: string; otherPaymentId: string };
  }
}
