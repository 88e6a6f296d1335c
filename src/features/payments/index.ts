import type { Feature } from '../../sync';
import { createPaymentOperation, getPaymentsQuery, updatePaymentOperation } from './api';
import { ShareListener } from './drafts/ShareListener';
import { getOpenDuesQuery } from './openDues';
import { PayNowScreen } from './screens/PayNowScreen';
import { PaymentsScreen } from './screens/PaymentsScreen';
import { UploadPaymentScreen } from './screens/UploadPaymentScreen';

export {
  createPaymentOperation,
  getPaymentQuery,
  getPaymentsQuery,
  getQueueQuery,
  updatePaymentOperation,
} from './api';
export { PaymentRow } from './components/PaymentRow';
export { UnverifiedNotice } from './components/UnverifiedNotice';
export { formatReference, getPaymentPill, getPaymentTitle, getReferenceLabel, isCounted } from './describePayment';
export { type ListedPayment, useWithPendingPayments } from './pendingPayments';

export const paymentsFeature: Feature = {
  screens: {
    tabs: { Payments: PaymentsScreen },
    member: { UploadPayment: UploadPaymentScreen, PayNow: PayNowScreen },
  },
  operations: [createPaymentOperation, updatePaymentOperation],
  prefetch: (queryClient, { orgId, userId }) =>
    Promise.all([
      queryClient.infiniteQuery(getPaymentsQuery(orgId)),
      queryClient.infiniteQuery(getOpenDuesQuery(orgId, userId)),
    ]),
  Listener: ShareListener,
};
