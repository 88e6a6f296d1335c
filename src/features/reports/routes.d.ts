declare namespace ReactNavigation {
  interface RootParamList {
    Reports: undefined;
    CollectionsReport: { period: import('../../lib/periods').Period };
    ReceiptsReport: { period: import('../../lib/periods').Period };
    AttendanceReport: { period: import('../../lib/periods').Period };
    /** These three show the last day of `period`. */
    ArrearsReport: { period: import('../../lib/periods').Period };
    LoansReport: { period: import('../../lib/periods').Period };
    BalanceSheet: { period: import('../../lib/periods').Period };
  }
}
