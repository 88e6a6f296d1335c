import type { Feature } from '../../sync';
import { ArrearsScreen } from './screens/ArrearsScreen';
import { AttendanceScreen } from './screens/AttendanceScreen';
import { BalanceSheetScreen } from './screens/BalanceSheetScreen';
import { CollectionsScreen } from './screens/CollectionsScreen';
import { LoansReportScreen } from './screens/LoansReportScreen';
import { ReceiptsScreen } from './screens/ReceiptsScreen';
import { ReportsScreen } from './screens/ReportsScreen';

export const reportsFeature: Feature = {
  screens: {
    member: { Reports: ReportsScreen, ReceiptsReport: ReceiptsScreen, BalanceSheet: BalanceSheetScreen },
    admin: {
      CollectionsReport: CollectionsScreen,
      ArrearsReport: ArrearsScreen,
      LoansReport: LoansReportScreen,
      AttendanceReport: AttendanceScreen,
    },
  },
};
